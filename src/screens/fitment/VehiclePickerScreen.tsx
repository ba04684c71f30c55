import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { PickerOptions } from '../../components/fitment/PickerOptions';
import { PickerSelection } from '../../components/fitment/PickerSelection';
import {
  clearFromStep,
  getCurrentStep,
} from '../../components/fitment/pickerSteps';
import { ActionBar, Button, Screen, SearchField } from '../../components/ui';
import type { VehicleSelection } from '../../hooks/useVehicleLookup';
import type { ScreenProps } from '../../navigation/routes';

export function VehiclePickerScreen({
  navigation,
  route,
}: ScreenProps<'VehiclePicker'>) {
  const { t } = useTranslation();
  const { source } = route.params;
  const [selection, setSelection] = useState<VehicleSelection>({});
  const [filterText, setFilterText] = useState('');
  const step = getCurrentStep(selection);
  const { year, make, model, trim } = selection;

  function changeSelection(nextSelection: VehicleSelection) {
    setSelection(nextSelection);
    setFilterText('');
  }

  function selectOption(option: string) {
    Keyboard.dismiss();
    const value = step === 'year' ? Number(option) : option;
    changeSelection({ ...selection, [step]: value });
  }

  const options = (
    <PickerOptions
      source={source}
      selection={selection}
      filterText={filterText}
      onSelect={selectOption}
      onOpenSavedGuide={() => navigation.setParams({ source: 'savedGuide' })}
    />
  );

  return (
    <Screen
      title={t(`fitment.picker.title.${source}`)}
      accessory={
        <SearchField
          label={t(`fitment.picker.${step}.filter`)}
          value={filterText}
          onChangeText={setFilterText}
        />
      }
    >
      <PickerSelection
        selection={selection}
        onClear={clearedStep =>
          changeSelection(clearFromStep(selection, clearedStep))
        }
      />
      {source === 'savedGuide' ? <CatalogGate>{options}</CatalogGate> : options}
      {year && make && model ? (
        <ActionBar>
          <Button
            label={t('fitment.picker.submit')}
            onPress={() =>
              navigation.navigate('FitmentResult', {
                vehicle: { year, make, model, trim },
              })
            }
          />
        </ActionBar>
      ) : null}
    </Screen>
  );
}
