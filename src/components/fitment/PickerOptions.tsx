import { useTranslation } from 'react-i18next';

import { toVehicleKey } from '../../domain/vehicle';
import {
  usePickerOptions,
  type PickerSource,
  type VehicleSelection,
} from '../../hooks/useVehicleLookup';
import { Button, QueryView, ScrollBody, StateMessage, StateView } from '../ui';
import { ClipStyleGuideLink } from './ClipStyleGuideLink';
import { getLookupFailure, lookupFailureIcons } from './lookupFailures';
import { MakeOptionList } from './MakeOptionList';
import { OptionList } from './OptionList';
import { getCurrentStep } from './pickerSteps';

const listVariants = {
  year: 'grid',
  make: 'link',
  model: 'link',
  trim: 'choice',
} as const;

interface PickerOptionsProps {
  source: PickerSource;
  selection: VehicleSelection;
  filterText: string;
  onSelect: (option: string) => void;
  onOpenSavedGuide: () => void;
}

/** The list of the picker's current step, or the reason that there is none. */
export function PickerOptions({
  source,
  selection,
  filterText,
  onSelect,
  onOpenSavedGuide,
}: PickerOptionsProps) {
  const { t } = useTranslation();
  const step = getCurrentStep(selection);
  const optionsQuery = usePickerOptions(source, selection);
  const failure = getLookupFailure(optionsQuery.error);

  function renderOptions(allOptions: string[]) {
    const options = allOptions.filter(option =>
      toVehicleKey(option).includes(toVehicleKey(filterText)),
    );
    if (step === 'trim' && allOptions.length === 0) {
      return (
        <StateView
          icon="car-side"
          title={t('fitment.picker.noTrims.title')}
          message={t('fitment.picker.noTrims.message')}
        />
      );
    }
    if (options.length === 0) {
      const reason = allOptions.length === 0 ? 'empty' : 'noMatch';
      return (
        <ScrollBody>
          <StateMessage
            icon="car-search-outline"
            title={t(`fitment.picker.${reason}.title`, { filterText })}
            message={t(`fitment.picker.${reason}.message`)}
          />
          <ClipStyleGuideLink />
        </ScrollBody>
      );
    }
    if (step === 'make' && selection.year !== undefined) {
      return (
        <MakeOptionList
          key={filterText}
          year={selection.year}
          makes={options}
          onSelect={onSelect}
        />
      );
    }
    // The key returns the list to its first row.
    return (
      <OptionList
        key={`${step}:${filterText}`}
        sections={[{ title: t(`fitment.picker.${step}.title`), options }]}
        variant={listVariants[step]}
        selectedOption={selection.trim}
        onSelect={onSelect}
      />
    );
  }

  if (failure) {
    return (
      <StateView
        icon={lookupFailureIcons[failure]}
        title={t(`fitment.failure.${failure}.title`)}
        message={t(`fitment.failure.${failure}.message`)}
      >
        <Button
          label={t('fitment.openPicker.savedGuide')}
          onPress={onOpenSavedGuide}
        />
        <Button
          variant="outlined"
          icon="refresh"
          label={t('common.retry')}
          onPress={() => optionsQuery.refetch()}
        />
      </StateView>
    );
  }
  return <QueryView query={optionsQuery}>{renderOptions}</QueryView>;
}
