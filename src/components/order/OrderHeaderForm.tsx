import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type TextInput } from 'react-native';

import { isValidEmail } from '../../domain/email';
import { type HeaderField, MAX_HEADER_FIELD_LENGTH } from '../../domain/order';
import type { OrderHeaderFields } from '../../hooks/useOrderHeader';
import { spacing, useIsCompact } from '../../theme';
import { Section, TextField } from '../ui';
import { RecipientField } from './RecipientField';

interface OrderHeaderFormProps {
  fields: OrderHeaderFields;
  /** The recipient's error shows only after an attempt to send. */
  hasSubmitted: boolean;
}

const sharedFieldProps = {
  maxLength: MAX_HEADER_FIELD_LENGTH,
  autoCorrect: false,
  returnKeyType: 'next',
  submitBehavior: 'submit',
} as const;

export function OrderHeaderForm({
  fields,
  hasSubmitted,
}: OrderHeaderFormProps) {
  const { t } = useTranslation();
  const isCompact = useIsCompact();
  const accountRef = useRef<TextInput>(null);
  const poRef = useRef<TextInput>(null);
  const recipientRef = useRef<TextInput>(null);

  function getFieldProps(field: HeaderField, error?: string) {
    const { value, setValue, hasFailed } = fields[field];
    return {
      label: t(`order.header.${field}`),
      value,
      onChangeText: setValue,
      error: hasFailed ? t('order.pad.notSaved') : error,
    };
  }

  function getRecipientError() {
    const { value } = fields.recipientEmail;
    if (!hasSubmitted || isValidEmail(value)) {
      return undefined;
    }
    return t(`order.recipient.${value.trim() ? 'invalid' : 'missing'}`);
  }

  return (
    <Section title={t('order.header.title')}>
      <TextField
        {...sharedFieldProps}
        {...getFieldProps('shopName')}
        autoCapitalize="words"
        onSubmitEditing={() => accountRef.current?.focus()}
      />
      <View style={isCompact ? styles.column : styles.row}>
        <View style={!isCompact && styles.cell}>
          <TextField
            {...sharedFieldProps}
            {...getFieldProps('accountNumber')}
            ref={accountRef}
            autoCapitalize="characters"
            onSubmitEditing={() => poRef.current?.focus()}
          />
        </View>
        <View style={!isCompact && styles.cell}>
          <TextField
            {...sharedFieldProps}
            {...getFieldProps('poReference')}
            ref={poRef}
            autoCapitalize="characters"
            onSubmitEditing={() => recipientRef.current?.focus()}
          />
        </View>
      </View>
      <RecipientField
        {...getFieldProps('recipientEmail', getRecipientError())}
        ref={recipientRef}
      />
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.md },
  cell: { flex: 1 },
});
