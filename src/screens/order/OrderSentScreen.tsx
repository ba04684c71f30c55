import { NotificationFeedbackType, notificationAsync } from 'expo-haptics';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { OrderFacts } from '../../components/order/OrderFacts';
import { SuccessMark } from '../../components/order/SuccessMark';
import { useOrderFormatter } from '../../components/order/useOrderFormatter';
import {
  ActionBar,
  Banner,
  Button,
  ButtonRow,
  FocusedStatusBar,
  ScrollBody,
  Text,
} from '../../components/ui';
import { useSentOrder } from '../../hooks/useOrderHistory';
import { usePadLineCount } from '../../hooks/useOrderPad';
import type { ScreenProps } from '../../navigation/routes';
import { createThemedStyles, spacing } from '../../theme';

export function OrderSentScreen({
  navigation,
  route,
}: ScreenProps<'OrderSent'>) {
  const { orderId } = route.params;
  const { t } = useTranslation();
  const styles = useStyles();
  const { formatTotals } = useOrderFormatter();
  const order = useSentOrder(orderId).data;
  const lineCount = usePadLineCount();

  useEffect(() => {
    void notificationAsync(NotificationFeedbackType.Success);
  }, []);

  function showOrder() {
    navigation.popTo('Tabs', {
      screen: 'OrderPadTab',
      params: { screen: 'OrderDetail', params: { orderId }, initial: false },
    });
  }

  return (
    <SafeAreaView style={styles.screen}>
      <FocusedStatusBar style="auto" />
      <ScrollBody contentContainerStyle={styles.content}>
        <View style={styles.heading}>
          <SuccessMark />
          <Text role="heading" variant="display" isCentered>
            {t('order.sent.title')}
          </Text>
          {order && (
            <View>
              <Text variant="heading" isCentered isTabular>
                {formatTotals(order.lines)}
              </Text>
              <Text color="textMuted" isCentered>
                {t('order.sent.message')}
              </Text>
            </View>
          )}
        </View>
        {order && <OrderFacts order={order} />}
        {order && lineCount > 0 && (
          <Banner
            tone="neutral"
            message={t('order.sent.remaining', { count: lineCount })}
          />
        )}
      </ScrollBody>
      <ActionBar>
        <ButtonRow>
          <Button
            variant="outlined"
            label={t('order.sent.viewOrder')}
            onPress={showOrder}
          />
          <Button label={t('common.done')} onPress={navigation.goBack} />
        </ButtonRow>
      </ActionBar>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { justifyContent: 'center', gap: spacing.xl },
  heading: { alignItems: 'center', gap: spacing.md },
}));
