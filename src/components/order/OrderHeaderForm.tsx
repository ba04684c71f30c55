import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import type { TextInput } from 'react-native';

import { isValidEmail } from '../../domain/email';
import { type HeaderField, MAX_HEADER_FIELD_LENGTH } from '../../domain/order';
import type { OrderHeaderFields } from '../../hooks/useOrderHeader';
import { ButtonRow, Section, TextField } from '../ui';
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
      <ButtonRow>
        <TextField
          {...sharedFieldProps}
          {...getFieldProps('accountNumber')}
          ref={accountRef}
          autoCapitalize="characters"
          onSubmitEditing={() => poRef.current?.focus()}
        />
        <TextField
          {...sharedFieldProps}
          {...getFieldProps('poReference')}
          ref={poRef}
          autoCapitalize="characters"
          onSubmitEditing={() => recipientRef.current?.focus()}
        />
      </ButtonRow>
      <RecipientField
        {...getFieldProps('recipientEmail', getRecipientError())}
        ref={recipientRef}
      />
    </Section>
  );
}
