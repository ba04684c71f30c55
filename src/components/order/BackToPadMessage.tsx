import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, type IconName, ScrollBody, StateMessage } from '../ui';

interface BackToPadMessageProps {
  icon: IconName;
  title: string;
  message?: string;
}

/** An empty state whose next action is the order pad. */
export function BackToPadMessage(props: BackToPadMessageProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ScrollBody>
      <StateMessage {...props}>
        <Button
          variant="outlined"
          label={t('order.backToPad')}
          onPress={() =>
            navigation.navigate('OrderPadTab', {
              screen: 'OrderPad',
              pop: true,
            })
          }
        />
      </StateMessage>
    </ScrollBody>
  );
}
