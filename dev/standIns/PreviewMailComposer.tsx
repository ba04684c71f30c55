import { useSyncExternalStore } from 'react';
import { Modal, ScrollView, View } from 'react-native';

import { ActionBar, Button, ButtonRow, Text } from '../../src/components/ui';
import type { OrderEmail } from '../../src/domain/orderEmail';
import type {
  MailComposer,
  MailOutcome,
} from '../../src/services/mailComposer';
import { createThemedStyles, spacing } from '../../src/theme';

interface Draft {
  email: OrderEmail;
  close(outcome: MailOutcome): void;
}

let openDraft: Draft | undefined;
const listeners = new Set<() => void>();

function setOpenDraft(draft: Draft | undefined) {
  openDraft = draft;
  listeners.forEach(listener => listener());
}

function subscribeToDraft(listener: () => void) {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** Shows the mail in PreviewMailComposerHost and delivers nothing. */
export const previewMailComposer: MailComposer = {
  compose: email =>
    new Promise(resolve =>
      setOpenDraft({
        email,
        close(outcome) {
          setOpenDraft(undefined);
          resolve(outcome);
        },
      }),
    ),
};

export function PreviewMailComposerHost() {
  const styles = useStyles();
  const draft = useSyncExternalStore(subscribeToDraft, () => openDraft);
  if (!draft) {
    return null;
  }
  const { recipient, subject, body, attachment } = draft.email;
  const fields = [
    { testID: 'mail-recipient', label: 'To', value: recipient },
    { testID: 'mail-subject', label: 'Subject', value: subject },
    { testID: 'mail-body', label: 'Message', value: body },
    { testID: 'mail-csv-name', label: 'Attachment', value: attachment.name },
    { testID: 'mail-csv-content', label: 'CSV', value: attachment.content },
  ];
  return (
    <Modal onRequestClose={() => draft.close('cancelled')}>
      <View testID="mail-composer" style={styles.composer}>
        <View style={styles.header}>
          <Text role="heading" variant="title" color="onPrimary">
            New message
          </Text>
          <Text variant="caption" color="onInkMuted">
            Stands in for the phone’s mail app. Nothing is delivered.
          </Text>
        </View>
        <ScrollView>
          {fields.map(({ testID, label, value }) => (
            <View key={testID} style={styles.field}>
              <Text variant="label" color="textMuted">
                {label}
              </Text>
              <Text testID={testID} selectable>
                {value}
              </Text>
            </View>
          ))}
        </ScrollView>
        <ActionBar>
          <ButtonRow>
            <Button
              variant="outlined"
              label="Cancel"
              onPress={() => draft.close('cancelled')}
            />
            <Button
              icon="send"
              label="Send"
              onPress={() => draft.close('sent')}
            />
          </ButtonRow>
        </ActionBar>
      </View>
    </Modal>
  );
}

const useStyles = createThemedStyles(colors => ({
  composer: { flex: 1, backgroundColor: colors.background },
  header: { padding: spacing.lg, backgroundColor: colors.ink },
  field: {
    gap: spacing.xxs,
    marginHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    borderBottomWidth: 1,
    borderBottomColor: colors.border,
  },
}));
