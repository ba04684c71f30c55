import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Contact } from '../../domain/catalog';
import { buildMailtoUrl, buildTelUrl } from '../../domain/links';
import { useOpenLink } from '../../hooks/useOpenLink';
import { spacing } from '../../theme';
import { Button, ButtonRow, ListRow } from '../ui';
import { formatContactName } from './formatContactName';

export function ContactRow({ contact }: { contact: Contact }) {
  const { t } = useTranslation();
  const openLink = useOpenLink();
  const { email, phone } = contact;
  const subject = formatContactName(contact);
  return (
    <View style={styles.row}>
      <ListRow
        icon="account-outline"
        title={subject}
        subtitle={[email, phone].filter(Boolean).join('\n')}
      />
      <ButtonRow>
        {email ? (
          <Button
            variant="outlined"
            size="small"
            icon="email-outline"
            label={t('knowledge.contact.email')}
            accessibilityLabel={t('knowledge.contact.emailSubject', {
              subject,
            })}
            onPress={() => openLink(buildMailtoUrl(email), email)}
          />
        ) : null}
        {phone ? (
          <Button
            variant="outlined"
            size="small"
            icon="phone-outline"
            label={t('knowledge.contact.call')}
            accessibilityLabel={t('knowledge.contact.callSubject', { subject })}
            onPress={() => openLink(buildTelUrl(phone), phone)}
          />
        ) : null}
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({ row: { paddingBottom: spacing.lg } });
