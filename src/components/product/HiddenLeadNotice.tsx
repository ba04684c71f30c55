import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, Text } from '../ui';

/** Says how many products the lead-free setting hid; renders nothing for 0. */
export function HiddenLeadNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <View style={styles.notice}>
      <Icon name="leaf" size={sizes.iconSmall} color="success" />
      <Text variant="caption" color="textMuted" style={styles.text}>
        {t('catalog.lead.hidden', { count })}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
