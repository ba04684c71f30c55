import { View } from 'react-native';

import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
} from '../../theme';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface SegmentedControlProps<Value extends string> {
  /** Names the group for screen readers. */
  label: string;
  options: { value: Value; label: string }[];
  value: Value | undefined;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>) {
  const styles = useStyles();
  const isDense = useIsCompact() && options.length > 2;
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isChecked = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isChecked}
            onPress={() => onChange(option.value)}
            style={[
              styles.segment,
              isDense && styles.denseSegment,
              isChecked && styles.checked,
            ]}
          >
            <Text
              variant={isDense ? 'captionStrong' : 'bodyStrong'}
              color={isChecked ? 'onPrimary' : 'textMuted'}
              isCentered
            >
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  track: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.track,
  },
  segment: {
    flexGrow: 1,
    justifyContent: 'center',
    maxWidth: '100%',
    minWidth: sizes.field,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.sm,
    borderRadius: radius.control,
  },
  denseSegment: { paddingHorizontal: spacing.xs },
  checked: { backgroundColor: colors.primary },
}));
