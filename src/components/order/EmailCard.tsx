import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderEmail } from '../../domain/orderEmail';
import { spacing } from '../../theme';
import { formatProductName } from '../product/formatProductName';
import { ListCard, ListRow, Text } from '../ui';

/** The email that the composer receives, spaced so that wrapped lines read apart. */
export function EmailCard({ email }: { email: OrderEmail }) {
  const { t } = useTranslation();
  return (
    <ListCard>
      {(['recipient', 'subject'] as const).map(field => (
        <View key={field} accessible style={styles.field}>
          <Text variant="label" color="textMuted">
            {t(`order.preview.${field}`)}
          </Text>
          <Text variant="bodyStrong">{email[field]}</Text>
        </View>
      ))}
      {email.body.split('\n\n').map((paragraph, paragraphIndex) => (
        <View key={paragraphIndex} style={styles.paragraph}>
          {paragraph.split('\n').map((line, lineIndex) => (
            <Text key={lineIndex} accessibilityLanguage="en">
              {formatProductName(line)}
            </Text>
          ))}
        </View>
      ))}
      <ListRow
        icon="paperclip"
        title={email.attachment.name}
        subtitle={t('order.preview.attachment')}
      />
    </ListCard>
  );
}

const styles = StyleSheet.create({
  field: { gap: spacing.xxs, paddingVertical: spacing.md },
  paragraph: { gap: spacing.sm, paddingVertical: spacing.md },
});
