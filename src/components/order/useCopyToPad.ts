import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import type { OrderItem } from '../../domain/orderLine';
import { usePadActions } from '../../hooks/useOrderPad';

/** Longer than a double tap and than the transition back to the pad. */
const REPEAT_INTERVAL_MS = 1000;

/** Merges items into the pad and shows the pad. A double tap copies once. */
export function useCopyToPad() {
  const navigation = useNavigation();
  const { copyItems } = usePadActions();
  const blockedUntil = useRef(0);

  return async function copyToPad(items: readonly OrderItem[]) {
    if (Date.now() < blockedUntil.current) {
      return;
    }
    blockedUntil.current = Infinity;
    const isCopied = await copyItems(items);
    blockedUntil.current = isCopied ? Date.now() + REPEAT_INTERVAL_MS : 0;
    if (isCopied) {
      navigation.navigate('OrderPadTab', { screen: 'OrderPad', pop: true });
    }
  };
}
