import { useTranslation } from 'react-i18next';

import type { OrderItem } from '../../domain/orderLine';
import { Text } from '../ui';

/** The part number, or what stands in for it on a free-text line. */
export function ItemCaption({ item }: { item: OrderItem }) {
  const { t } = useTranslation();
  return (
    <Text variant="caption" color="textMuted">
      {item.name ? item.partNumber : t('order.line.freeText')}
    </Text>
  );
}
