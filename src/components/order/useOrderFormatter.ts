import { useTranslation } from 'react-i18next';

import {
  getTotals,
  type OrderItem,
  type OrderTotals,
} from '../../domain/orderLine';

export function useOrderFormatter() {
  const { t, i18n } = useTranslation();
  const formatDate = (time: string, options: Intl.DateTimeFormatOptions) =>
    new Date(time).toLocaleString(i18n.language, options);
  const formatBoxes = (count: number) => t('order.boxCount', { count });
  const formatCounts = ({ lineCount, totalBoxes }: OrderTotals) =>
    `${t('order.lineCount', { count: lineCount })} · ${formatBoxes(totalBoxes)}`;
  return {
    formatDate,
    formatBoxes,
    formatCounts,
    formatTotals: (items: readonly OrderItem[]) =>
      formatCounts(getTotals(items)),
    formatDateTime: (time: string) =>
      formatDate(time, {
        year: 'numeric',
        month: 'short',
        day: 'numeric',
        hour: 'numeric',
        minute: '2-digit',
      }),
  };
}
