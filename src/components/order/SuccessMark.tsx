import { useEffect } from 'react';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withSpring,
} from 'react-native-reanimated';

import { createThemedStyles, durations, radius, sizes } from '../../theme';
import { Icon } from '../ui';

const discSize = sizes.thumbnail * 1.75;
const haloSize = sizes.thumbnail * 2.5;

/** A check mark that springs in. Reanimated skips it under reduced motion. */
export function SuccessMark() {
  const styles = useStyles();
  const haloStyle = useSpringIn(0);
  const discStyle = useSpringIn(durations.transition / 2);
  return (
    <Animated.View style={[styles.halo, haloStyle]}>
      <Animated.View style={[styles.disc, discStyle]}>
        <Icon name="check-bold" size={sizes.thumbnail} color="background" />
      </Animated.View>
    </Animated.View>
  );
}

function useSpringIn(delayMs: number) {
  const scale = useSharedValue(0);
  useEffect(() => {
    scale.set(withDelay(delayMs, withSpring(1, { dampingRatio: 0.6 })));
  }, [delayMs, scale]);
  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

const circle = {
  alignItems: 'center',
  justifyContent: 'center',
  borderRadius: radius.pill,
} as const;

const useStyles = createThemedStyles(colors => ({
  halo: {
    ...circle,
    width: haloSize,
    height: haloSize,
    backgroundColor: colors.successSubtle,
  },
  disc: {
    ...circle,
    width: discSize,
    height: discSize,
    backgroundColor: colors.success,
  },
}));
