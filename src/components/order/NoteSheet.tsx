import { useTranslation } from 'react-i18next';

import { MAX_NOTE_LENGTH } from '../../domain/orderLine';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { usePadActions, usePadLine } from '../../hooks/useOrderPad';
import { Button, ButtonRow, Sheet, Text, TextField } from '../ui';

interface NoteSheetProps {
  /** Undefined while the sheet is closed. */
  lineId: string | undefined;
  onClose: () => void;
}

export function NoteSheet({ lineId, onClose }: NoteSheetProps) {
  const line = usePadLine(lineId);
  return (
    <Sheet
      isVisible={line !== undefined}
      title={line?.partNumber ?? ''}
      onClose={onClose}
    >
      {line?.name ? <Text color="textMuted">{line.name}</Text> : null}
      {line && <NoteForm key={line.id} lineId={line.id} onClose={onClose} />}
    </Sheet>
  );
}

function NoteForm({ lineId, onClose }: NoteSheetProps & { lineId: string }) {
  const { t } = useTranslation();
  const { setNote, removeLine } = usePadActions();
  const note = useAutosavedText(usePadLine(lineId)?.note ?? '', text =>
    setNote(lineId, text),
  );

  async function closeWhenStored() {
    if (await note.flush()) {
      onClose();
    }
  }

  return (
    <>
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
            onClose();
            void removeLine(lineId);
          }}
        />
        <Button label={t('common.done')} onPress={closeWhenStored} />
      </ButtonRow>
    </>
  );
}
