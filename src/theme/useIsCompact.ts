import { useWindowDimensions } from 'react-native';

const MINIMUM_REGULAR_WIDTH = 350;
const MINIMUM_TWO_COLUMN_WIDTH = 280;

/** The window's width in points of unscaled text. */
function useTextWidth(): number {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1);
}

/** True when a narrow phone or large text leaves no room for decoration. */
export function useIsCompact(): boolean {
  return useTextWidth() < MINIMUM_REGULAR_WIDTH;
}

/** True when large text leaves no room for a control beside text. */
export function useIsSingleColumn(): boolean {
  return useTextWidth() < MINIMUM_TWO_COLUMN_WIDTH;
}
