import type { VehicleSelection } from '../../hooks/useVehicleLookup';

export const PICKER_STEPS = ['year', 'make', 'model', 'trim'] as const;
export type PickerStep = (typeof PICKER_STEPS)[number];

export function getCurrentStep(selection: VehicleSelection): PickerStep {
  return PICKER_STEPS.find(step => selection[step] === undefined) ?? 'trim';
}

/** Removes the choice of `step` and every choice that depends on it. */
export function clearFromStep(
  selection: VehicleSelection,
  step: PickerStep,
): VehicleSelection {
  const earlierSteps = PICKER_STEPS.slice(0, PICKER_STEPS.indexOf(step));
  return Object.fromEntries(earlierSteps.map(name => [name, selection[name]]));
}
