import { useTranslation } from 'react-i18next';

import { checkOrder } from '../../domain/orderChecks';
import type { OrderItem } from '../../domain/orderLine';
import { useRecentOrders } from '../../hooks/useOrderHistory';
import { useProductLookup } from '../../hooks/useProductLookup';
import { useSettings } from '../../hooks/useSettings';
import { Banner } from '../ui';
import { useOrderFormatter } from './useOrderFormatter';

/** Points out what may be a mistake in `items`, without blocking the order. */
export function OrderCheckBanners({ items }: { items: readonly OrderItem[] }) {
  const { t } = useTranslation();
  const { formatBoxes, formatDateTime } = useOrderFormatter();
  const { discontinuedItems, leadItems, unusualQuantities, duplicateOrder } =
    checkOrder(items, {
      products: useProductLookup(items),
      recentOrders: useRecentOrders().data ?? [],
      leadFreeOnly: useSettings().leadFreeOnly,
      now: new Date(),
    });
  const quantityLines = unusualQuantities.map(({ item, usualQuantity }) =>
    t('order.checks.quantityLine', {
      part: item.partNumber,
      boxes: formatBoxes(item.quantity),
      usual: usualQuantity,
    }),
  );

  return (
    <>
      {duplicateOrder && (
        <Banner
          tone="warning"
          icon="content-duplicate"
          title={t('order.checks.duplicateTitle')}
          message={t('order.checks.duplicateMessage', {
            recipient: duplicateOrder.header.recipientEmail,
            time: formatDateTime(duplicateOrder.sentAt),
          })}
        />
      )}
      {quantityLines.length > 0 && (
        <Banner
          tone="warning"
          icon="package-variant-closed"
          title={t('order.checks.quantityTitle')}
          message={[...quantityLines, t('order.checks.quantityHint')].join(
            '\n',
          )}
        />
      )}
      {discontinuedItems.length > 0 && (
        <Banner
          tone="warning"
          icon="cancel"
          title={t('order.line.discontinued')}
          message={t('order.checks.discontinued', {
            count: discontinuedItems.length,
            parts: joinPartNumbers(discontinuedItems),
          })}
        />
      )}
      {leadItems.length > 0 && (
        <Banner
          tone="warning"
          title={t('order.checks.lead', { count: leadItems.length })}
          message={t('order.checks.leadMessage', {
            parts: joinPartNumbers(leadItems),
          })}
        />
      )}
    </>
  );
}

function joinPartNumbers(items: readonly OrderItem[]): string {
  return items.map(item => item.partNumber).join(', ');
}
