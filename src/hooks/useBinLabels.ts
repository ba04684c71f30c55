import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useDependencies } from '../context/DependenciesContext';
import { useShowToast } from '../context/ToastContext';
import { listBinLabels } from '../database/catalog/binLabelRepository';
import type { LabelSheet } from '../domain/labelSheet';
import type { LabelPrinter } from '../services/labelPrinter';
import { catalogQueryKey } from './useCatalogStatus';

export function useBinLabels(productIds: readonly string[]) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'binLabels', productIds],
    queryFn: () => listBinLabels(catalogDatabase, productIds),
  });
}

export function useLabelOutput(action: keyof LabelPrinter) {
  const { t } = useTranslation();
  const { labelPrinter } = useDependencies();
  const showToast = useShowToast();
  return useMutation({
    mutationFn: (sheet: LabelSheet) => labelPrinter[action](sheet),
    meta: { isErrorHandled: true },
    onError: () =>
      showToast({
        tone: 'error',
        title: t(`labels.failed.${action}`),
        message: t('labels.failed.message'),
      }),
  });
}
