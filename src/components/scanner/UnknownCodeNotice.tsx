import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import { Banner, Button, ButtonRow } from '../ui';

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
    <ScrollView style={styles.scroller}>
      <Banner
        tone="warning"
        icon="barcode-off"
        title={t('scanner.product.unknown')}
        message={code}
      >
        <ButtonRow>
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
        </ButtonRow>
      </Banner>
    </ScrollView>
  );
}

const styles = StyleSheet.create({ scroller: { flexGrow: 0 } });
