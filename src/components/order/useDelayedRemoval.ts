import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';

import { durations } from '../../theme';

/** Returns `items`, but keeps a single removed item while its row collapses. */
export function useDelayedRemoval<Item>(
  items: readonly Item[],
): readonly Item[] {
  const [shownItems, setShownItems] = useState(items);
  const isMotionReduced = useReducedMotion();
  const isDelayed = !isMotionReduced && items.length === shownItems.length - 1;
  if (!isDelayed && items !== shownItems) {
    setShownItems(items);
  }
  useEffect(() => {
    if (!isDelayed) {
      return;
    }
    const timer = setTimeout(() => setShownItems(items), durations.transition);
    return () => clearTimeout(timer);
  }, [isDelayed, items]);
  return isDelayed ? shownItems : items;
}
