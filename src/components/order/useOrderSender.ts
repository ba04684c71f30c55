import { setStringAsync } from 'expo-clipboard';
import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../../context/DependenciesContext';
import { useShowToast } from '../../context/ToastContext';
import type { Order } from '../../domain/order';
import { buildOrderEmail, type OrderEmail } from '../../domain/orderEmail';
import { usePendingOrderActions } from '../../hooks/usePendingOrder';
import type { MailOutcome } from '../../services/mailComposer';
import { useOrderConfirmation } from './useOrderConfirmation';

type Transport = (email: OrderEmail) => Promise<MailOutcome>;

/** Stores the previewed order, hands it to the device and acts on the outcome. */
export function useOrderSender(preview: Pick<Order, 'header' | 'lines'>) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { mailComposer, fileSharer } = useDependencies();
  const { saveOrder, discardOrder } = usePendingOrderActions();
  const { completeOrder, askWhetherSent } = useOrderConfirmation();
  // State alone would let two taps in one frame through.
  const isSendingRef = useRef(false);
  const [isSending, setIsSending] = useState(false);
  const [isMailUnavailable, setIsMailUnavailable] = useState(false);

  async function deliverOrder(order: Order, transport: Transport) {
    const outcome = await transport(buildOrderEmail(order)).catch(
      () => 'failed' as const,
    );
    if (outcome === 'sent') {
      return completeOrder(order);
    }
    if (outcome === 'unknown') {
      return askWhetherSent(order);
    }
    await discardOrder();
    if (outcome === 'unavailable') {
      setIsMailUnavailable(true);
    } else {
      showToast({
        tone: outcome === 'failed' ? 'error' : 'neutral',
        title: t(`order.sending.${outcome}`),
        message: t('order.sending.padKept'),
      });
    }
  }

  async function sendOrder(transport: Transport) {
    if (isSendingRef.current) {
      return;
    }
    isSendingRef.current = true;
    setIsSending(true);
    const sentAt = new Date().toISOString();
    const order = { ...preview, id: randomUUID(), sentAt };
    await saveOrder(order).then(
      () => deliverOrder(order, transport),
      () =>
        showToast({
          tone: 'error',
          title: t('common.saveFailed.title'),
          message: t('common.saveFailed.message'),
        }),
    );
    isSendingRef.current = false;
    setIsSending(false);
  }

  async function copyAndShare(email: OrderEmail): Promise<MailOutcome> {
    await setStringAsync(email.body);
    // The copied text is the whole order, so it can go out without the CSV.
    await fileSharer
      .share(email.attachment)
      .catch(() =>
        showToast({ tone: 'warning', title: t('order.sending.shareFailed') }),
      );
    return 'unknown';
  }

  return {
    isSending,
    isMailUnavailable,
    sendByEmail: () => sendOrder(email => mailComposer.compose(email)),
    sendBySharing: () => sendOrder(copyAndShare),
  };
}
