import { useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  confirmPendingOrder,
  discardPendingOrder,
  getPendingOrder,
  savePendingOrder,
} from '../database/user/orderRepository';
import type { Order } from '../domain/order';
import { storeQueryData } from './storeQueryData';
import { headerQueryKey } from './useOrderHeader';
import { historyQueryKey } from './useOrderHistory';
import { padQueryKey } from './useOrderPad';

/** The stored order that has left the app and whose outcome is not yet known. */
export function usePendingOrderActions() {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  return {
    getOrder: () => getPendingOrder(userDatabase),

    saveOrder: (order: Order) => savePendingOrder(userDatabase, order),

    /** A failure leaves the pad as it is; the next launch asks again. */
    discardOrder: () =>
      discardPendingOrder(userDatabase).catch(() => undefined),

    /** Resolves to false when `orderId` is no longer pending. */
    async confirmOrder(orderId: string) {
      const remainder = await confirmPendingOrder(userDatabase, orderId);
      if (remainder) {
        await Promise.all([
          storeQueryData(queryClient, padQueryKey, remainder.lines),
          storeQueryData(queryClient, headerQueryKey, remainder.headerEntries),
        ]);
        void queryClient.resetQueries({ queryKey: historyQueryKey });
      }
      return remainder !== null;
    },
  };
}
