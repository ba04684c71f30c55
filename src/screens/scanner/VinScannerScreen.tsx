import type { BarcodeType } from 'expo-camera';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ScannerView } from '../../components/scanner/ScannerView';
import { Button, useIsOverlayOpen } from '../../components/ui';
import { extractVin } from '../../domain/vin';
import type { ScreenProps } from '../../navigation/routes';

const barcodeTypes: BarcodeType[] = ['code39', 'datamatrix', 'qr', 'code128'];

export function VinScannerScreen({ navigation }: ScreenProps<'VinScanner'>) {
  const { t } = useTranslation();
  const isOverlayOpen = useIsOverlayOpen();
  const hasAcceptedVin = useRef(false);
  const [hasReadOtherCode, setHasReadOtherCode] = useState(false);

  function handleRead(payload: string) {
    if (hasAcceptedVin.current || isOverlayOpen || !navigation.isFocused()) {
      return;
    }
    const scannedVin = extractVin(payload);
    if (!scannedVin) {
      setHasReadOtherCode(true);
      return;
    }
    hasAcceptedVin.current = true;
    void notificationAsync(NotificationFeedbackType.Success);
    navigation.popTo('Tabs', {
      screen: 'FitmentTab',
      params: { screen: 'VinEntry', params: { scannedVin }, pop: true },
    });
  }

  return (
    <ScannerView
      title={t('scanner.vin.title')}
      hint={t(hasReadOtherCode ? 'scanner.vin.otherCode' : 'scanner.vin.hint')}
      purpose={t('scanner.vin.purpose')}
      barcodeTypes={barcodeTypes}
      onRead={handleRead}
    >
      <Button
        variant="outlined"
        icon="keyboard-outline"
        label={t('scanner.vin.manualEntry')}
        onPress={() => navigation.goBack()}
      />
    </ScannerView>
  );
}
