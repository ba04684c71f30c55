import type { BarcodeType } from 'expo-camera';
import { useTranslation } from 'react-i18next';

import { CatalogGate } from '../../components/catalog/CatalogGate';
import { ScannedLines } from '../../components/scanner/ScannedLines';
import { ScannerView } from '../../components/scanner/ScannerView';
import { UnknownCodeNotice } from '../../components/scanner/UnknownCodeNotice';
import {
  Button,
  ButtonRow,
  Screen,
  useDialog,
  useIsOverlayOpen,
} from '../../components/ui';
import { MAX_FREE_TEXT_LENGTH } from '../../domain/orderLine';
import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { useProductScanner } from '../../hooks/useProductScanner';
import type { ScreenProps } from '../../navigation/routes';

const barcodeTypes: BarcodeType[] = ['ean13', 'upc_a', 'code128'];

export function ProductScannerScreen({
  navigation,
}: ScreenProps<'ProductScanner'>) {
  const { t } = useTranslation();
  const { askForText } = useDialog();
  const isOverlayOpen = useIsOverlayOpen();
  const hasCatalog = Boolean(useCatalogStatus().data);
  const scanner = useProductScanner();
  const title = t('scanner.product.title');

  async function askForCode() {
    const text = await askForText({
      title: t('scanner.product.manualEntry'),
      confirmLabel: t('scanner.product.confirmCode'),
      field: {
        label: t('scanner.product.codeLabel'),
        autoCapitalize: 'characters',
        autoCorrect: false,
        maxLength: MAX_FREE_TEXT_LENGTH,
      },
      validate: code =>
        code.trim() ? undefined : t('scanner.product.codeRequired'),
    });
    if (text !== null) {
      await scanner.addTypedCode(text);
    }
  }

  // Without a catalog, every code would be "Not in catalog".
  if (!hasCatalog) {
    return (
      <Screen title={title}>
        <CatalogGate>{null}</CatalogGate>
      </Screen>
    );
  }
  const hasScanned = scanner.scannedLineIds.length > 0;
  return (
    <ScannerView
      title={title}
      hint={t(
        hasScanned ? 'scanner.product.repeatHint' : 'scanner.product.hint',
      )}
      purpose={t('scanner.product.purpose')}
      barcodeTypes={barcodeTypes}
      onRead={payload =>
        scanner.handleCameraRead(
          payload,
          isOverlayOpen || !navigation.isFocused(),
        )
      }
    >
      {scanner.unknownCode === undefined ? (
        <ScannedLines lineIds={scanner.scannedLineIds} />
      ) : (
        <UnknownCodeNotice
          code={scanner.unknownCode}
          onAdd={scanner.addUnknownCode}
          onDismiss={scanner.dismissUnknownCode}
        />
      )}
      <ButtonRow>
        <Button
          variant="outlined"
          icon="keyboard-outline"
          label={t('scanner.product.manualEntry')}
          onPress={askForCode}
        />
        <Button label={t('common.done')} onPress={() => navigation.goBack()} />
      </ButtonRow>
    </ScannerView>
  );
}
