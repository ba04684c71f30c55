import { useQueryClient } from '@tanstack/react-query';
import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AccessibilityInfo } from 'react-native';

import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';
import { findProductByCode } from '../database/catalog/productRepository';
import { normalizeBarcode, stripScanFraming } from '../domain/barcode';
import type { Product } from '../domain/catalog';
import type { AddedBy } from '../domain/orderLine';
import { ScanRepeatFilter } from '../domain/scanRepeat';
import { ScanClock } from '../services/scanClock';
import { catalogQueryKey } from './useCatalogStatus';
import { usePadActions, type PadAddition } from './useOrderPad';

const GS1_GROUP_SEPARATOR = '\u001d';

type CodeLookup = Product | null | 'failed';

interface UnknownCode {
  text: string;
  addedBy: AddedBy;
}

/** Turns camera reads and typed codes into pad lines and feedback. */
export function useProductScanner() {
  const { t } = useTranslation();
  const { catalogDatabase } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { addProduct, addFreeText, undoAddition } = usePadActions();
  const [clock] = useState(() => new ScanClock());
  const [repeatFilter] = useState(() => new ScanRepeatFilter());
  const [scannedLineIds, setScannedLineIds] = useState<string[]>([]);
  const [unknownCode, setUnknownCode] = useState<UnknownCode>();

  useEffect(() => clock.start(), [clock]);

  /** The query cache answers every frame after the first, until the next sync. */
  function lookUpCode(payload: string): Promise<CodeLookup> {
    return queryClient
      .fetchQuery({
        queryKey: [...catalogQueryKey, 'productByCode', payload],
        queryFn: () => findProductByCode(catalogDatabase, payload),
      })
      .catch(() => 'failed');
  }

  function reportAddition(addition: PadAddition | null) {
    void notificationAsync(
      addition?.addedQuantity
        ? NotificationFeedbackType.Success
        : NotificationFeedbackType.Error,
    );
    if (!addition) {
      return;
    }
    const { id, partNumber, quantity } = addition.line;
    setScannedLineIds(ids => [id, ...ids.filter(otherId => otherId !== id)]);
    if (!addition.isAtLimit) {
      showToast({
        title: t('catalog.detail.added', { count: addition.addedQuantity }),
        message: t('catalog.detail.addedMessage', { partNumber, quantity }),
        action: {
          label: t('common.undo'),
          onPress: () => undoAddition(addition),
        },
      });
    }
  }

  async function applyLookup(
    payload: string,
    lookup: CodeLookup,
    addedBy: AddedBy,
  ) {
    setUnknownCode(undefined);
    if (lookup !== 'failed' && lookup?.active) {
      reportAddition(await addProduct(lookup, addedBy));
      return;
    }
    void notificationAsync(NotificationFeedbackType.Error);
    if (lookup === 'failed') {
      showToast({ tone: 'error', title: t('scanner.product.lookupFailed') });
    } else if (lookup) {
      showToast({
        tone: 'warning',
        title: t('catalog.detail.discontinued.title'),
        message: t('scanner.product.discontinued', {
          partNumber: lookup.partNumber,
        }),
      });
    } else {
      const text = stripScanFraming(payload).replaceAll(
        GS1_GROUP_SEPARATOR,
        ' ',
      );
      setUnknownCode({ text, addedBy });
      AccessibilityInfo.announceForAccessibility(t('scanner.product.unknown'));
    }
  }

  return {
    /** Newest first. A line can have left the pad since. */
    scannedLineIds,
    unknownCode: unknownCode?.text,

    async handleCameraRead(payload: string, isPaused: boolean) {
      const timeMs = clock.getTimeMs();
      const lookup = await lookUpCode(payload);
      const key =
        lookup && lookup !== 'failed'
          ? `product:${lookup.id}`
          : `${lookup ?? 'unknown'}:${normalizeBarcode(payload)}`;
      if (isPaused) {
        repeatFilter.extendPresence(key, timeMs);
      } else if (repeatFilter.countRead(key, timeMs)) {
        await applyLookup(payload, lookup, 'scan');
      }
    },

    async addTypedCode(text: string) {
      await applyLookup(text, await lookUpCode(text), 'manual');
    },

    async addUnknownCode() {
      if (unknownCode) {
        setUnknownCode(undefined);
        reportAddition(
          await addFreeText(unknownCode.text, unknownCode.addedBy),
        );
      }
    },

    dismissUnknownCode: () => setUnknownCode(undefined),
  };
}
