import { useTranslation } from 'react-i18next';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { createThemedStyles, radius, sizes } from '../../theme';
import { useDialog } from './DialogProvider';
import { Icon } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

interface StepperProps {
  /** What is counted, such as a part number. It names the three controls. */
  subject: string;
  value: number;
  min: number;
  max: number;
  /** Also called at `max`, so that the caller can explain the limit. */
  onStep: (delta: 1 | -1) => void;
  /** Called with a typed whole number from `min` to `max`. */
  onSet: (value: number) => void;
  /** When given, the minus button becomes a remove button at `min`. */
  onRemove?: () => void;
  style?: StyleProp<ViewStyle>;
}

/**
 * The number is typed in a dialog: a dialog has room for gloves, stays above the
 * keyboard, and holds no state that a recycled list row could carry away.
 */
export function Stepper({
  subject,
  value,
  min,
  max,
  onStep,
  onSet,
  onRemove,
  style,
}: StepperProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { askForText } = useDialog();
  const isRemoving = onRemove !== undefined && value <= min;
  const canDecrease = value > min || isRemoving;

  async function askForQuantity() {
    const text = await askForText({
      title: t('common.stepper.title'),
      message: subject,
      confirmLabel: t('common.stepper.confirm'),
      initialValue: String(value),
      field: {
        label: t('common.stepper.field'),
        keyboardType: 'number-pad',
        selectTextOnFocus: true,
      },
      validate: typed =>
        /^\s*\d+\s*$/.test(typed) &&
        Number(typed) >= min &&
        Number(typed) <= max
          ? undefined
          : t('common.stepper.range', { min, max }),
    });
    if (text !== null) {
      onSet(Number(text));
    }
  }

  return (
    <View style={[styles.stepper, style]}>
      <Touchable
        label={t(`common.stepper.${isRemoving ? 'remove' : 'decrease'}`, {
          subject,
        })}
        disabled={!canDecrease}
        onPress={() => (isRemoving ? onRemove() : onStep(-1))}
        style={[styles.step, !canDecrease && styles.disabledStep]}
      >
        <Icon
          name={isRemoving ? 'trash-can-outline' : 'minus'}
          size={sizes.iconMedium}
          color={canDecrease ? 'onPrimary' : 'textDisabled'}
        />
      </Touchable>
      <Touchable
        label={t('common.stepper.value', { subject, value })}
        accessibilityHint={t('common.stepper.hint')}
        onPress={askForQuantity}
        style={styles.value}
      >
        <Text variant="subtitle" color="primaryText" isTabular>
          {value}
        </Text>
      </Touchable>
      <Touchable
        label={t('common.stepper.increase', { subject })}
        onPress={() => onStep(1)}
        style={styles.step}
      >
        <Icon name="plus" size={sizes.iconMedium} color="onPrimary" />
      </Touchable>
      <View style={styles.outline} />
    </View>
  );
}

const cell = {
  minWidth: sizes.touchTarget,
  alignItems: 'center',
  justifyContent: 'center',
} as const;

const useStyles = createThemedStyles(colors => ({
  stepper: {
    flexDirection: 'row',
    justifyContent: 'space-between',
    minHeight: sizes.touchTarget,
    borderRadius: radius.control,
    backgroundColor: colors.background,
    overflow: 'hidden',
  },
  step: { ...cell, backgroundColor: colors.primary },
  disabledStep: { backgroundColor: colors.track },
  // With flexGrow here, a phone would stretch the stepper over its whole row.
  value: cell,
  outline: {
    position: 'absolute',
    inset: 0,
    borderWidth: 1,
    borderColor: colors.primary,
    borderRadius: radius.control,
    pointerEvents: 'none',
  },
}));
