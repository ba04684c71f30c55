import { StyleSheet } from 'react-native';
import Animated, {
  useAnimatedStyle,
  withTiming,
} from 'react-native-reanimated';

import {
  durations,
  maxFontScale,
  sizes,
  spacing,
  typography,
  useTheme,
  type ColorName,
} from '../../theme';
import { Text } from './Text';

interface FloatingLabelProps {
  text: string;
  /** On the outline when true, and inside the empty field when false. */
  isFloating: boolean;
  isHighlighted: boolean;
  backgroundColor: ColorName;
}

const floatingScale = typography.label.fontSize / typography.body.fontSize;
const timing = { duration: durations.transition / 2 };

export function FloatingLabel({
  text,
  isFloating,
  isHighlighted,
  backgroundColor,
}: FloatingLabelProps) {
  const { colors } = useTheme();
  const positionStyle = useAnimatedStyle(() => ({
    transform: [
      { translateY: withTiming(isFloating ? 0 : sizes.field / 2, timing) },
      { scale: withTiming(isFloating ? floatingScale : 1, timing) },
    ],
  }));
  return (
    <Animated.View
      aria-hidden
      style={[
        styles.label,
        isFloating && styles.floatingLabel,
        { backgroundColor: colors[backgroundColor] },
        positionStyle,
      ]}
    >
      <Text
        color={isHighlighted ? 'primaryText' : 'textMuted'}
        numberOfLines={1}
        maxFontSizeMultiplier={maxFontScale.bar}
      >
        {text}
      </Text>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  label: {
    position: 'absolute',
    top: spacing.sm - typography.body.lineHeight / 2,
    left: spacing.md,
    maxWidth: '90%',
    paddingHorizontal: spacing.xs,
    transformOrigin: 'left center',
    pointerEvents: 'none',
  },
  // The layout width is that of the label before it shrinks.
  floatingLabel: { maxWidth: `${90 / floatingScale}%` },
});
