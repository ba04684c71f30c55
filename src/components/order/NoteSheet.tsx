import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/orderLine';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { usePadActions, usePadLine } from '../../hooks/useOrderPad';
import { formatProductName } from '../product/formatProductName';
import { Button, ButtonRow, Sheet, Text, TextField, useDialog } from '../ui';

interface NoteSheetProps {
  /** Undefined while the sheet is closed. */
  lineId: string | undefined;
  onClose: () => void;
}

export function NoteSheet({ lineId, onClose }: NoteSheetProps) {
  const { t } = useTranslation();
  const { askConfirmation } = useDialog();
  const { setNote, removeLine } = usePadActions();
  const line = usePadLine(lineId);
  const note = useAutosavedText(
    line?.note ?? '',
    async text => line !== undefined && setNote(line.id, text),
  );

  function closeSheet() {
    note.discardDraft();
    onClose();
  }

  async function closeWhenStored() {
    const canClose =
      (await note.flush()) ||
      (await askConfirmation({
        title: t('order.line.discardTitle'),
        message: t('order.pad.notSaved'),
        confirmLabel: t('order.line.discard'),
      }));
    if (canClose) {
      closeSheet();
    }
  }

  return (
    <Sheet
      isVisible={line !== undefined}
      title={line?.partNumber ?? ''}
      onClose={closeWhenStored}
    >
      {line?.name ? (
        <Text color="textMuted">{formatProductName(line.name)}</Text>
      ) : null}
      <TextField
        autoFocus
        multiline
        label={t('order.line.note')}
        hint={t('order.line.noteHint')}
        error={note.hasFailed ? t('order.pad.notSaved') : undefined}
        counter={`${note.value.length} / ${MAX_NOTE_LENGTH}`}
        maxLength={MAX_NOTE_LENGTH}
        backgroundColor="overlay"
        returnKeyType="done"
        submitBehavior="submit"
        value={note.value}
        onChangeText={note.setValue}
        onSubmitEditing={closeWhenStored}
      />
      <ButtonRow>
        <Button
          variant="outlined"
          label={t('order.line.remove')}
          onPress={() => {
            closeSheet();
            if (line) {
              void removeLine(line.id);
            }
          }}
        />
        <Button label={t('common.done')} onPress={closeWhenStored} />
      </ButtonRow>
    </Sheet>
  );
}
