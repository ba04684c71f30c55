import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { createThemedStyles, radius, sizes, spacing } from '../../theme';

const PULSE_DURATION = 800;

/** Pulses the SkeletonBlocks inside it and announces that content is loading. */
export function Skeleton({
  children,
  style,
}: {
  children: ReactNode;
  style?: StyleProp<ViewStyle>;
}) {
  const { t } = useTranslation();
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(
      withRepeat(withTiming(0.5, { duration: PULSE_DURATION }), -1, true),
    );
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={[style, pulseStyle]}
    >
      {children}
    </Animated.View>
  );
}

export function SkeletonBlock(
  size: Pick<ViewStyle, 'width' | 'height' | 'flex'>,
) {
  return <View style={[useStyles().block, size]} />;
}

export function SkeletonList({ rowCount = 6 }: { rowCount?: number }) {
  const styles = useStyles();
  return (
    <Skeleton style={styles.list}>
      {Array.from({ length: rowCount }, (_, index) => (
        <View key={index} style={styles.row}>
          <SkeletonBlock width={sizes.thumbnail} height={sizes.thumbnail} />
          <View style={styles.lines}>
            <SkeletonBlock width="70%" height={spacing.lg} />
            <SkeletonBlock width="40%" height={spacing.md} />
          </View>
        </View>
      ))}
    </Skeleton>
  );
}

const useStyles = createThemedStyles(colors => ({
  block: { borderRadius: radius.control, backgroundColor: colors.track },
  list: { padding: spacing.lg, gap: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md },
  lines: { flex: 1, gap: spacing.sm },
}));
