import { useWindowDimensions } from 'react-native';

const minimumRegularWidth = 350;

/** True when a narrow phone or large text leaves no room for side-by-side controls. */
export function useIsCompact(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.max(fontScale, 1) < minimumRegularWidth;
}
