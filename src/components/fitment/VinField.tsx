import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import { VIN_LENGTH, type VinInput } from '../../domain/vin';
import { IconButton, TextField } from '../ui';

interface VinFieldProps {
  input: VinInput;
  onChangeText: (text: string) => void;
  onSubmit: () => void;
}

/** Has no `maxLength`, which would cut a pasted VIN that contains separators. */
export function VinField({ input, onChangeText, onSubmit }: VinFieldProps) {
  const { t } = useTranslation();
  const { vin, hadIllegalLetter } = input;
  const lengthHint = t('fitment.vin.length');
  const letterHint = t('fitment.vin.letters');
  const lengthError = vin.length > VIN_LENGTH ? lengthHint : undefined;
  return (
    <TextField
      isCode
      label={t('fitment.vin.label')}
      value={vin}
      onChangeText={onChangeText}
      onSubmitEditing={onSubmit}
      hint={vin.length === VIN_LENGTH ? letterHint : lengthHint}
      error={hadIllegalLetter ? letterHint : lengthError}
      counter={`${vin.length} / ${VIN_LENGTH}`}
      autoCapitalize="characters"
      autoComplete="off"
      autoCorrect={false}
      // Android's composing keyboards repeat characters when the text is
      // rewritten while typing; this type has no composition and a digit row.
      keyboardType={
        Platform.OS === 'android' ? 'visible-password' : 'ascii-capable'
      }
      returnKeyType="go"
      trailing={
        vin !== '' && (
          <IconButton
            icon="close-circle"
            label={t('fitment.vin.clear')}
            color="textMuted"
            onPress={() => onChangeText('')}
          />
        )
      }
    />
  );
}
