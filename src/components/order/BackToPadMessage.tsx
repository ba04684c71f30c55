import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { Button, StateView, type IconName } from '../ui';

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
    <StateView {...props}>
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
    </StateView>
  );
}
