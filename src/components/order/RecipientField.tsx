import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, View } from 'react-native';

import { MAX_EMAIL_LENGTH } from '../../domain/email';
import { useContacts } from '../../hooks/useCatalogRecords';
import { formatContactName } from '../knowledge/formatContactName';
import {
  Icon,
  IconButton,
  ListRow,
  QueryView,
  Sheet,
  SkeletonList,
  StateMessage,
  TextField,
} from '../ui';
import type { TextFieldProps } from '../ui/TextField';

interface RecipientFieldProps extends TextFieldProps {
  value: string;
  onChangeText: (text: string) => void;
}

/** An email address, typed or picked from the manufacturer's contacts. */
export function RecipientField(props: RecipientFieldProps) {
  const { value, onChangeText } = props;
  const { t } = useTranslation();
  const contactsQuery = useContacts();
  const [isPickerVisible, setIsPickerVisible] = useState(false);
  const recipients = (contactsQuery.data ?? []).flatMap(contact =>
    contact.email ? { ...contact, email: contact.email } : [],
  );
  const selected = recipients.find(
    ({ email }) => email.toLowerCase() === value.trim().toLowerCase(),
  );

  return (
    <>
      <TextField
        keyboardType="email-address"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="done"
        maxLength={MAX_EMAIL_LENGTH}
        {...props}
        hint={selected ? formatContactName(selected) : props.hint}
        trailing={
          <IconButton
            icon="account-box-outline"
            label={t('order.recipient.pick')}
            onPress={() => {
              Keyboard.dismiss();
              setIsPickerVisible(true);
            }}
          />
        }
      />
      <Sheet
        isVisible={isPickerVisible}
        title={t('order.recipient.pick')}
        onClose={() => setIsPickerVisible(false)}
      >
        <QueryView
          query={contactsQuery}
          skeleton={<SkeletonList rowCount={3} />}
        >
          {() => (
            <View>
              {recipients.length === 0 && (
                <StateMessage
                  icon="account-box-outline"
                  title={t('order.recipient.emptyTitle')}
                  message={t('order.recipient.emptyMessage')}
                />
              )}
              {recipients.map(contact => (
                <ListRow
                  key={contact.id}
                  icon="email-outline"
                  title={formatContactName(contact)}
                  subtitle={contact.email}
                  trailing={
                    contact === selected && (
                      <Icon name="check" color="primaryText" />
                    )
                  }
                  onPress={() => {
                    onChangeText(contact.email);
                    setIsPickerVisible(false);
                  }}
                />
              ))}
            </View>
          )}
        </QueryView>
      </Sheet>
    </>
  );
}
