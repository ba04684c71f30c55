import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import {
  createSaveFailureToast,
  useShowToast,
} from '../../context/ToastContext';
import type { Order } from '../../domain/order';
import { buildOrderEmail, type OrderEmail } from '../../domain/orderEmail';
import { usePendingOrderActions } from '../../hooks/usePendingOrder';
import { useDialog } from '../ui';
import { useOrderConfirmation } from './useOrderConfirmation';

/** Stores the previewed order, hands it to the device and acts on the outcome. */
export function useOrderSender(preview: Pick<Order, 'header' | 'lines'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { askConfirmation } = useDialog();
  const { mailComposer, fileSharer } = useDependencies();
  const { getOrder, saveOrder, discardOrder } = usePendingOrderActions();
  const { completeOrder, askWhetherSent } = useOrderConfirmation();
  // State alone would let two taps in one frame through.
  const isSendingRef = useRef(false);
  const [isSending, setIsSending] = useState(false);

  /** Offers the clipboard and the share sheet when the device cannot send mail. */
  async function deliverEmail(email: OrderEmail) {
    const outcome = await mailComposer.compose(email);
    if (outcome !== 'unavailable') {
      return outcome;
    }
    const shouldShare = await askConfirmation({
      icon: 'email-off-outline',
      title: t('order.sending.noMailTitle'),
      message: t('order.sending.noMailMessage'),
      confirmLabel: t('order.sending.copyAndShare'),
    });
    if (!shouldShare) {
      return 'cancelled';
    }
    await setStringAsync(email.body);
    // The copied text is the whole order, so it can go out without the CSV.
    await fileSharer
      .share(email.attachment)
      .catch(() =>
        showToast({ tone: 'warning', title: t('order.sending.shareFailed') }),
      );
    return 'unknown';
  }

  async function deliverOrder(order: Order) {
    const outcome = await deliverEmail(buildOrderEmail(order)).catch(
      () => 'failed' as const,
    );
    if (outcome === 'sent') {
      return completeOrder(order);
    }
    if (outcome === 'unknown') {
      return askWhetherSent(order);
    }
    await discardOrder();
    showToast({
      tone: outcome === 'failed' ? 'error' : 'neutral',
      title: t(`order.sending.${outcome}`),
      message: t('order.sending.padKept'),
    });
  }

  /** An earlier order that was sent but not recorded would go out a second time. */
  async function settleOrDeliverOrder() {
    const unsettledOrder = await getOrder();
    if (unsettledOrder) {
      return askWhetherSent(unsettledOrder);
    }
    const sentAt = new Date().toISOString();
    const order = { ...preview, id: randomUUID(), sentAt };
    await saveOrder(order);
    await deliverOrder(order);
  }

  async function sendOrder() {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setIsSending(true);
    await settleOrDeliverOrder().catch(() =>
      showToast(createSaveFailureToast(t)),
    );
    isSendingRef.current = false;
    setIsSending(false);
  }

  return { isSending, sendOrder };
}
