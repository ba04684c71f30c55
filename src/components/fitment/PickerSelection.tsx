import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { VehicleSelection } from '../../hooks/useVehicleLookup';
import { spacing } from '../../theme';
import { Chip } from '../ui';
import { PICKER_STEPS, type PickerStep } from './pickerSteps';

interface PickerSelectionProps {
  selection: VehicleSelection;
  onClear: (step: PickerStep) => void;
}

/** The choices made so far. A tap on one returns to its list. */
export function PickerSelection({ selection, onClear }: PickerSelectionProps) {
  const { t } = useTranslation();
  const chosenSteps = PICKER_STEPS.filter(step => selection[step]);
  if (chosenSteps.length === 0) {
    return null;
  }
  return (
    <View style={styles.chips}>
      {chosenSteps.map(step => (
        <Chip
          key={step}
          isSelected
          label={String(selection[step])}
          accessibilityLabel={t('fitment.picker.change', {
            value: selection[step],
          })}
          trailingIcon="close"
          onPress={() => onClear(step)}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingTop: spacing.md,
    paddingBottom: spacing.xs,
  },
});
