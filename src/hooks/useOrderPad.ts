import {
  type QueryClient,
  useQuery,
  useQueryClient,
} from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import type { TFunction } from 'i18next';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../context/DependenciesContext';
import {
  createSaveFailureToast,
  type ToastContent,
  useShowToast,
} from '../context/ToastContext';
import type { Database } from '../database/Database';
import {
  editPad,
  getPad,
  type StoredPadEdit,
} from '../database/user/padRepository';
import type { Product } from '../domain/catalog';
import {
  type AddedBy,
  createFreeTextItem,
  createProductItem,
  getTotals,
  MAX_FREE_TEXT_LENGTH,
  MAX_QUANTITY,
  type OrderItem,
  type OrderTotals,
  toOrderItem,
} from '../domain/orderLine';
import {
  adjustLineQuantity,
  appendLines,
  findItemLine,
  MAX_LINE_COUNT,
  mergeLines,
  type Pad,
  type PadEdit,
  type PadLine,
  removeLine,
  revertAddition,
  setLineNote,
  setLineQuantity,
} from '../domain/orderPad';
import { storeQueryData } from './storeQueryData';

export const padQueryKey = ['pad'];

/** The caller re-renders only when the result of `select` changes. */
export function usePad<Selection = Pad>(select?: (pad: Pad) => Selection) {
  const { userDatabase } = useDependencies();
  return useQuery({
    queryKey: padQueryKey,
    queryFn: () => getPad(userDatabase),
    select,
  });
}

export function usePadTotals(): OrderTotals {
  return usePad(getTotals).data ?? getTotals([]);
}

export function usePadLineCount(): number {
  return usePad(pad => pad.length).data ?? 0;
}

export function usePadLine(lineId: string | undefined): PadLine | undefined {
  return usePad(pad => pad.find(line => line.id === lineId)).data;
}

export interface PadAddition {
  /** The line as stored, with its whole quantity. */
  line: PadLine;
  addedQuantity: number;
  /** The line holds MAX_QUANTITY, and a toast has said so. */
  isAtLimit: boolean;
}

/**
 * Every action stores its change before the pad shows it. None rejects: a
 * refusal or a failed write shows a toast and resolves to null or false.
 */
export function usePadActions() {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  const showToast = useShowToast();
  const { t } = useTranslation();
  return useMemo(
    () => createPadActions(userDatabase, queryClient, showToast, t),
    [userDatabase, queryClient, showToast, t],
  );
}

function createPadActions(
  database: Database,
  queryClient: QueryClient,
  showToast: (toast: ToastContent) => void,
  t: TFunction,
) {
  async function applyEdit(
    edit: (pad: Pad) => PadEdit,
    refusalMessage: string = t('order.limits.lineCountMessage'),
  ): Promise<StoredPadEdit | null> {
    const result = await editPad(database, edit).catch(() => null);
    if (!result) {
      showToast(createSaveFailureToast(t));
      return null;
    }
    await storeQueryData(queryClient, padQueryKey, result.lines);
    if (result.reachedLimit === 'lineCount') {
      showToast({
        tone: 'warning',
        title: t('order.limits.lineCount', { limit: MAX_LINE_COUNT }),
        message: refusalMessage,
      });
      return null;
    }
    if (result.reachedLimit === 'quantity') {
      showToast({
        tone: 'warning',
        title: t('order.limits.quantity', { limit: MAX_QUANTITY }),
      });
    }
    return result;
  }

  async function addItem(
    item: OrderItem,
    addedBy: AddedBy,
  ): Promise<PadAddition | null> {
    const result = await applyEdit(pad =>
      appendLines(pad, [createLine(item, addedBy)]),
    );
    const line = result && findItemLine(result.lines, item);
    if (!line) {
      return null;
    }
    const previousLine = findItemLine(result.previousLines, item);
    return {
      line,
      addedQuantity: line.quantity - (previousLine?.quantity ?? 0),
      isAtLimit: result.reachedLimit === 'quantity',
    };
  }

  function offerRestore(lines: Pad, title: string, message?: string) {
    showToast({
      tone: 'neutral',
      title,
      message,
      action: {
        label: t('common.undo'),
        onPress: () => applyEdit(pad => mergeLines(pad, lines)),
      },
    });
  }

  return {
    getLines: () => queryClient.getQueryData<Pad>(padQueryKey) ?? [],

    addItem,

    addProduct: (product: Product, addedBy: AddedBy, quantity = 1) =>
      addItem(createProductItem(product, quantity), addedBy),

    async addFreeText(text: string, addedBy: AddedBy) {
      const item = createFreeTextItem(text);
      if (!item.partNumber || item.partNumber.length > MAX_FREE_TEXT_LENGTH) {
        showToast({
          tone: 'warning',
          title: t('order.limits.freeText', { limit: MAX_FREE_TEXT_LENGTH }),
        });
        return null;
      }
      return addItem(item, addedBy);
    },

    /** Adds all of `items`, or none when they do not fit. */
    async copyItems(items: readonly OrderItem[]) {
      const lines = items.map(item => createLine(item, 'manual'));
      const result = await applyEdit(
        pad => appendLines(pad, lines),
        t('order.limits.copyMessage'),
      );
      if (result && !result.reachedLimit) {
        showToast({ title: t('order.pad.copied', { count: items.length }) });
      }
      return result !== null;
    },

    undoAddition: ({ line, addedQuantity }: PadAddition) =>
      applyEdit(pad => revertAddition(pad, line, addedQuantity)),

    adjustQuantity: (lineId: string, delta: number) =>
      applyEdit(pad => adjustLineQuantity(pad, lineId, delta)),

    setQuantity: (lineId: string, quantity: number) =>
      applyEdit(pad => setLineQuantity(pad, lineId, quantity)),

    setNote: async (lineId: string, note: string) =>
      (await applyEdit(pad => setLineNote(pad, lineId, note))) !== null,

    async removeLine(lineId: string) {
      const result = await applyEdit(pad => removeLine(pad, lineId));
      const line = result?.previousLines.find(({ id }) => id === lineId);
      if (line) {
        offerRestore([line], t('order.pad.removed'), line.partNumber);
      }
    },

    async clearPad() {
      const result = await applyEdit(() => ({ lines: [] }));
      if (result) {
        offerRestore(result.previousLines, t('order.pad.cleared'));
      }
    },
  };
}

function createLine(item: OrderItem, addedBy: AddedBy) {
  const addedAt = new Date().toISOString();
  return { ...toOrderItem(item), id: randomUUID(), addedBy, addedAt };
}
