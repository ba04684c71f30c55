import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';

import { type OrderItem, refreshItem } from '../../domain/orderLine';
import { usePadActions } from '../../hooks/useOrderPad';
import { useProductLookup } from '../../hooks/useProductLookup';

/** Longer than a double tap and than the transition back to the pad. */
const REPEAT_INTERVAL_MS = 1000;

/**
 * Merges items among `offeredItems` into the pad, under their current part
 * numbers, and shows the pad. A double tap copies once.
 */
export function useCopyToPad(offeredItems: readonly OrderItem[]) {
  const navigation = useNavigation();
  const { copyItems } = usePadActions();
  const products = useProductLookup(offeredItems);
  const blockedUntil = useRef(0);

  return async function copyToPad(items: readonly OrderItem[]) {
    if (Date.now() < blockedUntil.current) {
      return;
    }
    blockedUntil.current = Infinity;
    const isCopied = await copyItems(
      items.map(item => refreshItem(item, products)),
    );
    blockedUntil.current = isCopied ? Date.now() + REPEAT_INTERVAL_MS : 0;
    if (isCopied) {
      navigation.navigate('OrderPadTab', { screen: 'OrderPad', pop: true });
    }
  };
}
