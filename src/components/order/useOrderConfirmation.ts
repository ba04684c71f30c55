import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/order';
import { usePendingOrderActions } from '../../hooks/usePendingOrder';
import { useDialog } from '../ui';
import { useOrderFormatter } from './useOrderFormatter';

/** Settles a pending order once its outcome is known, or asks the user for it. */
export function useOrderConfirmation() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { askConfirmation } = useDialog();
  const { formatTotals, formatDateTime } = useOrderFormatter();
  const { confirmOrder, discardOrder } = usePendingOrderActions();

  /** An order that cannot be recorded stays pending until the next launch or send. */
  async function completeOrder(order: Order): Promise<void> {
    try {
      if (!(await confirmOrder(order.id))) {
        return;
      }
    } catch {
      const shouldRetry = await askConfirmation({
        icon: 'database-alert-outline',
        title: t('order.notRecorded.title'),
        message: t('order.notRecorded.message'),
        confirmLabel: t('common.retry'),
        cancelLabel: t('order.notRecorded.later'),
      });
      return shouldRetry ? completeOrder(order) : undefined;
    }
    navigation.navigate(
      'Tabs',
      { screen: 'OrderPadTab', params: { screen: 'OrderPad', pop: true } },
      { pop: true },
    );
    navigation.navigate('OrderSent', { orderId: order.id });
  }

  async function askWhetherSent(order: Order): Promise<void> {
    const isSent = await askConfirmation({
      icon: 'email-fast-outline',
      title: t('order.question.title'),
      message: t('order.question.message', {
        totals: formatTotals(order.lines),
        recipient: order.header.recipientEmail,
        time: formatDateTime(order.sentAt),
      }),
      confirmLabel: t('order.question.yes'),
      cancelLabel: t('order.question.no'),
    });
    await (isSent ? completeOrder(order) : discardOrder());
  }

  return { completeOrder, askWhetherSent };
}
