import {
  ActivityIndicator,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useTheme,
  type ColorName,
} from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ButtonProps {
  label: string;
  /** Replaces `label` for screen readers when it needs its subject. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: 'filled' | 'outlined' | 'text';
  size?: 'regular' | 'small';
  icon?: IconName;
  isDisabled?: boolean;
  isLoading?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'filled',
  size = 'regular',
  icon,
  isDisabled = false,
  isLoading = false,
  style,
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const enabledColor = variant === 'filled' ? 'onPrimary' : 'primaryText';
  const color: ColorName = isDisabled ? 'textDisabled' : enabledColor;
  return (
    <Touchable
      label={accessibilityLabel}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={[
        styles.base,
        styles[size],
        styles[variant],
        isDisabled && variant !== 'text' && styles.disabled,
        style,
      ]}
    >
      {isLoading ? (
        <ActivityIndicator color={colors[color]} />
      ) : (
        icon && <Icon name={icon} size={sizes.iconMedium} color={color} />
      )}
      <Text variant="bodyStrong" color={color} isCentered style={styles.label}>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  base: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    minWidth: sizes.touchTarget,
    paddingVertical: spacing.xs,
    paddingHorizontal: spacing.md,
    borderRadius: radius.control,
  },
  regular: { minHeight: sizes.button },
  small: { minHeight: sizes.touchTarget },
  filled: {
    borderWidth: 1,
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  outlined: {
    borderWidth: 1,
    borderColor: colors.primary,
  },
  text: { paddingHorizontal: spacing.xs },
  disabled: { backgroundColor: colors.track, borderColor: colors.track },
  label: { flexShrink: 1 },
}));
