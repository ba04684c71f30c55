import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';

import { getLookupFailure } from '../../components/fitment/lookupFailures';
import { VinFailureBanner } from '../../components/fitment/VinFailureBanner';
import { VinField } from '../../components/fitment/VinField';
import { VinLocations } from '../../components/fitment/VinLocations';
import {
  Banner,
  Button,
  ButtonRow,
  Screen,
  ScrollBody,
} from '../../components/ui';
import {
  hasValidCheckDigit,
  isWellFormedVin,
  parseVinInput,
} from '../../domain/vin';
import { useDecodeVin } from '../../hooks/useVehicleLookup';
import type { ScreenProps } from '../../navigation/routes';

export function VinEntryScreen({ navigation, route }: ScreenProps<'VinEntry'>) {
  const { t } = useTranslation();
  const decoding = useDecodeVin();
  // Each scan brings new route parameters, which replace the text typed before it.
  const [edit, setEdit] = useState<{ text: string; routeParams: unknown }>();
  const input = parseVinInput(
    edit && edit.routeParams === route.params
      ? edit.text
      : (route.params?.scannedVin ?? ''),
  );
  const { vin } = input;
  const isComplete = isWellFormedVin(vin);
  const failure = getLookupFailure(decoding.error);

  function changeText(text: string) {
    // The answer to a pending request would describe another VIN.
    decoding.reset();
    setEdit({ text, routeParams: route.params });
  }

  function openScanner() {
    Keyboard.dismiss();
    decoding.reset();
    navigation.navigate('VinScanner');
  }

  function decodeVin() {
    if (!isComplete || decoding.isPending) {
      return;
    }
    Keyboard.dismiss();
    decoding.mutate(vin, {
      onSuccess(vehicle) {
        if (navigation.isFocused()) {
          navigation.navigate('FitmentResult', { vehicle });
        }
      },
    });
  }

  return (
    <Screen title={t('fitment.vin.title')}>
      <ScrollBody>
        <VinField
          input={input}
          onChangeText={changeText}
          onSubmit={decodeVin}
        />
        {isComplete && !hasValidCheckDigit(vin) && (
          <Banner
            tone="warning"
            title={t('fitment.vin.checkDigit.title')}
            message={t('fitment.vin.checkDigit.message')}
          />
        )}
        <ButtonRow>
          <Button
            variant="outlined"
            icon="barcode-scan"
            label={t('fitment.vin.scan')}
            onPress={openScanner}
          />
          <Button
            label={t('fitment.vin.decode')}
            isDisabled={!isComplete}
            isLoading={decoding.isPending}
            onPress={decodeVin}
          />
        </ButtonRow>
        {failure && <VinFailureBanner failure={failure} />}
        <VinLocations />
      </ScrollBody>
    </Screen>
  );
}
