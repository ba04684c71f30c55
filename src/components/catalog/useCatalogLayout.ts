import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '../../theme';

export const categoryRailWidth = sizes.field + spacing.md;

/** A stepper's three targets, the card's padding and the gap between cards. */
const MINIMUM_CELL_WIDTH = 3 * sizes.touchTarget + 2 * spacing.sm;

/** Returns how many product cards fit beside `reservedWidth`; at least 1. */
export function useColumnCount(reservedWidth: number): number {
  const { width, fontScale } = useWindowDimensions();
  const cellWidth = MINIMUM_CELL_WIDTH * Math.max(fontScale, 1);
  return Math.max(1, Math.floor((width - reservedWidth) / cellWidth));
}

/** The rail moves above the results when two columns do not fit beside it. */
export function useCatalogLayout() {
  const columnCountBesideRail = useColumnCount(
    categoryRailWidth + 2 * spacing.sm,
  );
  const fullWidthColumnCount = useColumnCount(spacing.sm);
  const isRailVertical = columnCountBesideRail >= 2;
  return {
    isRailVertical,
    columnCount: isRailVertical ? columnCountBesideRail : fullWidthColumnCount,
  };
}
