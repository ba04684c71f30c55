import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OrderEmail } from '../../domain/orderEmail';
import { spacing } from '../../theme';
import { ListCard, ListRow, Text } from '../ui';

/** The email exactly as the composer receives it. */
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
      <Text selectable accessibilityLanguage="en" style={styles.field}>
        {email.body}
      </Text>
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
});
