import {
  useInfiniteQuery,
  useMutation,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  countSentOrders,
  deleteSentOrders,
  getSentOrder,
  listSentOrders,
  type OrderCursor,
} from '../database/user/orderRepository';

export const historyQueryKey = ['orderHistory'];

const PAGE_SIZE = 30;
const RECENT_ORDER_COUNT = 50;

/** Sent orders, newest first, a page at a time. */
export function useOrderHistory() {
  const { userDatabase } = useDependencies();
  return useInfiniteQuery({
    queryKey: [...historyQueryKey, 'pages'],
    queryFn: ({ pageParam }) =>
      listSentOrders(userDatabase, PAGE_SIZE, pageParam),
    initialPageParam: undefined as OrderCursor | undefined,
    getNextPageParam: page => page[PAGE_SIZE - 1],
    select: data => data.pages.flat(),
  });
}

/** The orders that tell what the shop usually buys, newest first. */
export function useRecentOrders() {
  const { userDatabase } = useDependencies();
  return useQuery({
    queryKey: [...historyQueryKey, 'recent'],
    queryFn: () => listSentOrders(userDatabase, RECENT_ORDER_COUNT),
  });
}

/** The data is null when the order is not in the history. */
export function useSentOrder(orderId: string) {
  const { userDatabase } = useDependencies();
  return useQuery({
    queryKey: [...historyQueryKey, 'order', orderId],
    queryFn: () => getSentOrder(userDatabase, orderId),
  });
}

export function useOrderCount() {
  const { userDatabase } = useDependencies();
  return useQuery({
    queryKey: [...historyQueryKey, 'count'],
    queryFn: () => countSentOrders(userDatabase),
  });
}

export function useClearHistory() {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: () => deleteSentOrders(userDatabase),
    onSuccess: () => queryClient.resetQueries({ queryKey: historyQueryKey }),
  });
}
