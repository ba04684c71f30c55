import { createThemedStyles, radius, sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

export interface ChipProps {
  label: string;
  accessibilityLabel?: string;
  isSelected?: boolean;
  trailingIcon?: IconName;
  onPress: () => void;
}

export function Chip({
  label,
  accessibilityLabel = label,
  isSelected = false,
  trailingIcon,
  onPress,
}: ChipProps) {
  const styles = useStyles();
  const color = isSelected ? 'primaryText' : 'text';
  return (
    <Touchable
      label={accessibilityLabel}
      aria-selected={isSelected}
      onPress={() => onPress()}
      style={[styles.chip, isSelected && styles.selected]}
    >
      <Text
        variant="captionStrong"
        isTabular
        color={color}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon name={trailingIcon} size={sizes.iconSmall} color={color} />
      )}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  chip: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.md,
    borderWidth: 1,
    borderColor: colors.borderMedium,
    borderRadius: radius.card,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  label: { flexShrink: 1 },
}));
