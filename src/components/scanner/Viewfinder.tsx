import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, maxFontScale, spacing } from '../../theme';
import { Text } from '../ui';

const frameHeight = 180;
/** Clears the toast, and keeps the frame still while the panel below it grows. */
const topOffsetRatio = 0.15;
const cornerLength = 32;
const cornerWidth = 4;

/** Dims the camera around a frame with corner marks and a scan line. */
export function Viewfinder({ hint }: { hint: string }) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.viewfinder}>
      <View style={[styles.topOffset, { height: height * topOffsetRatio }]} />
      <View style={styles.frameRow}>
        <View style={styles.dimmed} />
        <View style={styles.frame}>
          <View style={[styles.corner, styles.top, styles.left]} />
          <View style={[styles.corner, styles.top, styles.right]} />
          <View style={[styles.corner, styles.bottom, styles.left]} />
          <View style={[styles.corner, styles.bottom, styles.right]} />
          <View style={styles.scanLine} />
        </View>
        <View style={styles.dimmed} />
      </View>
      <View style={[styles.dimmed, styles.hint]}>
        <Text
          aria-live="polite"
          color="onPrimary"
          isCentered
          maxFontSizeMultiplier={maxFontScale.bar}
        >
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: { flex: 1, overflow: 'hidden' },
  dimmed: { flexGrow: 1, backgroundColor: colors.scrim },
  topOffset: { flexShrink: 1, backgroundColor: colors.scrim },
  // The corner marks overlap the dimmed area, where a white label cannot hide them.
  frameRow: {
    zIndex: 1,
    flexDirection: 'row',
    flexBasis: frameHeight,
    flexShrink: 1,
  },
  frame: { zIndex: 1, width: '80%', justifyContent: 'center' },
  corner: {
    position: 'absolute',
    width: cornerLength,
    height: cornerLength,
    borderColor: colors.onPrimary,
  },
  top: { top: -cornerWidth, borderTopWidth: cornerWidth },
  bottom: { bottom: -cornerWidth, borderBottomWidth: cornerWidth },
  left: { left: -cornerWidth, borderLeftWidth: cornerWidth },
  right: { right: -cornerWidth, borderRightWidth: cornerWidth },
  scanLine: {
    height: spacing.xxs,
    marginHorizontal: spacing.md,
    backgroundColor: colors.primary,
    boxShadow: `0 0 8px ${colors.primary}`,
  },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));
