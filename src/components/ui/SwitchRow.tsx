import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  createThemedStyles,
  durations,
  radius,
  sizes,
  spacing,
} from '../../theme';
import type { IconName } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  title: string;
  subtitle: string;
  icon: IconName;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row toggles, because a switch alone is too small for a glove. */
export function SwitchRow({ value, onChange, ...rowProps }: SwitchRowProps) {
  const styles = useStyles();
  const thumbStyle = useAnimatedStyle(() => ({
    transform: [
      {
        translateX: withTiming(value ? sizes.iconMedium : 0, {
          duration: durations.transition,
        }),
      },
    ],
  }));
  return (
    <Touchable
      role="switch"
      label={rowProps.title}
      accessibilityHint={rowProps.subtitle}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <ListRow
        {...rowProps}
        trailing={
          <View style={[styles.track, value && styles.checkedTrack]}>
            <Animated.View style={[styles.thumb, thumbStyle]} />
          </View>
        }
      />
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    width: sizes.icon + sizes.iconMedium + 2 * spacing.xs,
    padding: spacing.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.borderStrong,
  },
  checkedTrack: { backgroundColor: colors.primary },
  thumb: {
    width: sizes.icon,
    height: sizes.icon,
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
}));
