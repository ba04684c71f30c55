import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useCatalogSync } from '../../hooks/useCatalogSync';
import { sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

/** Says that the results come from a cache that the latest sync did not refresh. */
export function SyncNotice() {
  const { t } = useTranslation();
  if (!useCatalogSync().failure) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="cloud-off-outline" size={sizes.iconSmall} color="warning" />
      <Text variant="caption" color="warning" style={styles.text}>
        {t('catalog.sync.savedCopy')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
