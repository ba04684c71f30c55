import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { ButtonRow } from './ButtonRow';
import { TextField, type TextFieldProps } from './TextField';

export interface DialogFormOptions {
  confirmLabel: string;
  cancelLabel?: string;
  field?: Omit<TextFieldProps, 'value' | 'onChangeText' | 'error'>;
  initialValue?: string;
  /** Returns the error to show beside the field, or undefined for valid text. */
  validate?: (text: string) => string | undefined;
}

interface DialogFormProps extends DialogFormOptions {
  onConfirm: (text: string) => void;
  onCancel: () => void;
}

/** The optional field and the two buttons of a question. */
export function DialogForm({
  confirmLabel,
  cancelLabel,
  field,
  initialValue = '',
  validate,
  onConfirm,
  onCancel,
}: DialogFormProps) {
  const { t } = useTranslation();
  const [text, setText] = useState(initialValue);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const error = validate?.(text);

  function submitText() {
    setHasSubmitted(true);
    if (error === undefined) {
      onConfirm(text);
    }
  }

  return (
    <>
      {field && (
        <TextField
          autoFocus
          returnKeyType="done"
          submitBehavior="submit"
          backgroundColor="overlay"
          {...field}
          value={text}
          onChangeText={setText}
          onSubmitEditing={submitText}
          error={hasSubmitted ? error : undefined}
        />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          label={cancelLabel ?? t('common.cancel')}
          onPress={onCancel}
        />
        <Button label={confirmLabel} onPress={submitText} />
      </ButtonRow>
    </>
  );
}
