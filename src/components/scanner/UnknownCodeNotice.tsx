import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Banner, Button } from '../ui';

interface UnknownCodeNoticeProps {
  code: string;
  onAdd: () => void;
  onDismiss: () => void;
}

/** Stays until it is answered or the next code counts; scanning goes on meanwhile. */
export function UnknownCodeNotice({
  code,
  onAdd,
  onDismiss,
}: UnknownCodeNoticeProps) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="barcode-off"
      title={t('scanner.product.unknown')}
      message={code}
    >
      <View style={styles.actions}>
        <Button
          variant="outlined"
          size="small"
          label={t('scanner.product.addFreeText')}
          onPress={onAdd}
        />
        <Button
          variant="text"
          size="small"
          label={t('scanner.product.skip')}
          onPress={onDismiss}
        />
      </View>
    </Banner>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: spacing.lg },
});
