import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { isValidEmail } from '../../domain/email';
import { MAX_HEADER_FIELD_LENGTH } from '../../domain/order';
import { useAutosavedText } from '../../hooks/useAutosavedText';
import { useSettings, useUpdateSettings } from '../../hooks/useSettings';
import { RecipientField } from '../order/RecipientField';
import { Section, TextField } from '../ui';

export function ShopSection() {
  const { t } = useTranslation();
  const shopName = useSettingField('shopName');
  const accountNumber = useSettingField('accountNumber');
  const recipient = useSettingField('defaultRecipient');
  const [isEditingRecipient, setIsEditingRecipient] = useState(false);
  const isRecipientInvalid =
    !isEditingRecipient &&
    recipient.value.trim() !== '' &&
    !isValidEmail(recipient.value);
  return (
    <Section
      title={t('settings.shop.title')}
      description={t('settings.shop.hint')}
    >
      <TextField
        {...shopName}
        label={t('settings.shop.name')}
        maxLength={MAX_HEADER_FIELD_LENGTH}
        autoCapitalize="words"
        returnKeyType="done"
      />
      <TextField
        {...accountNumber}
        label={t('settings.shop.accountNumber')}
        maxLength={MAX_HEADER_FIELD_LENGTH}
        autoCapitalize="characters"
        autoCorrect={false}
        returnKeyType="done"
      />
      <RecipientField
        {...recipient}
        label={t('settings.shop.recipient')}
        error={
          isRecipientInvalid ? t('settings.shop.invalidEmail') : recipient.error
        }
        onFocus={() => setIsEditingRecipient(true)}
        onBlur={() => setIsEditingRecipient(false)}
      />
    </Section>
  );
}

/** The props of a field that stores each keystroke in the settings. */
function useSettingField(
  name: 'shopName' | 'accountNumber' | 'defaultRecipient',
) {
  const { t } = useTranslation();
  const { mutateAsync: updateSettings } = useUpdateSettings();
  const { value, setValue, hasFailed } = useAutosavedText(
    useSettings()[name],
    text =>
      updateSettings({ [name]: text }).then(
        () => true,
        () => false,
      ),
  );
  return {
    value,
    onChangeText: setValue,
    error: hasFailed ? t('common.saveFailed.title') : undefined,
  };
}
