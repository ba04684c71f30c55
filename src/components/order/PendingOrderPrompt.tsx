import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { usePendingOrderActions } from '../../hooks/usePendingOrder';
import { useOrderConfirmation } from './useOrderConfirmation';

/** Asks at launch about an order whose composer was open when the app ended. */
export function PendingOrderPrompt() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { getOrder } = usePendingOrderActions();
  const { askWhetherSent } = useOrderConfirmation();

  const askAboutPendingOrder = useEffectEvent(async (signal: AbortSignal) => {
    try {
      const order = await getOrder();
      if (order && !signal.aborted) {
        await askWhetherSent(order);
      }
    } catch {
      showToast({ tone: 'error', title: t('order.question.loadFailed') });
    }
  });

  useEffect(() => {
    const controller = new AbortController();
    void askAboutPendingOrder(controller.signal);
    return () => controller.abort();
  }, []);

  return null;
}
