import type { ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { createThemedStyles, maxFontScale, spacing } from '../../theme';
import { Text } from '../ui';

const FRAME_HEIGHT_RATIO = 0.21;
const CORNER_LENGTH = 32;
const CORNER_WIDTH = 4;

interface ViewfinderProps {
  header: ReactNode;
  hint: string;
}

/**
 * Dims the camera around a frame with corner marks and a scan line. The frame
 * is centred like the picture, so a code stays inside it when the panel grows.
 */
export function Viewfinder({ header, hint }: ViewfinderProps) {
  const styles = useStyles();
  const { height } = useWindowDimensions();
  return (
    <View style={styles.viewfinder}>
      <View style={styles.dimmed}>{header}</View>
      <View
        style={[styles.frameRow, { flexBasis: height * FRAME_HEIGHT_RATIO }]}
      >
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
      <View style={styles.dimmed}>
        <Text
          aria-live="polite"
          color="onPrimary"
          isCentered
          maxFontSizeMultiplier={maxFontScale.bar}
          style={styles.hint}
        >
          {hint}
        </Text>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  viewfinder: { flex: 1, overflow: 'hidden' },
  dimmed: { flex: 1, backgroundColor: colors.scrim },

  // The corner marks overlap the dimmed area, where a white label cannot hide them.
  frameRow: {
    zIndex: 1,
    flexDirection: 'row',

    flexShrink: 1,
  },
  frame: { zIndex: 1, width: '80%', justifyContent: 'center' },
  corner: {
    position: 'absolute',
    width: CORNER_LENGTH,
    height: CORNER_LENGTH,
    borderColor: colors.onPrimary,
  },
  top: { top: -CORNER_WIDTH, borderTopWidth: CORNER_WIDTH },
  bottom: { bottom: -CORNER_WIDTH, borderBottomWidth: CORNER_WIDTH },
  left: { left: -CORNER_WIDTH, borderLeftWidth: CORNER_WIDTH },
  right: { right: -CORNER_WIDTH, borderRightWidth: CORNER_WIDTH },
  scanLine: {
    height: spacing.xxs,
    marginHorizontal: spacing.md,
    backgroundColor: colors.primary,
    boxShadow: `0 0 8px ${colors.primary}`,
  },
  hint: { paddingHorizontal: spacing.xl, paddingVertical: spacing.md },
}));
