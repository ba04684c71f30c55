import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import {
  findItemProduct,
  isDiscontinued,
  refreshItem,
} from '../../domain/orderLine';
import { rankOrderedProducts } from '../../domain/orderStatistics';
import { useRecentOrders } from '../../hooks/useOrderHistory';
import { usePad, usePadActions } from '../../hooks/useOrderPad';
import { useProductLookup } from '../../hooks/useProductLookup';
import { useSettings } from '../../hooks/useSettings';
import { ListCard, Section, Text } from '../ui';
import { AddButton } from './AddButton';
import { ItemCaption } from './ItemCaption';
import { ItemRow } from './ItemRow';
import { useOrderFormatter } from './useOrderFormatter';

export const SUGGESTION_COUNT = 5;

/**
 * The most-ordered products with their usual quantity. The rest stay on offer
 * while the pad holds only such products, so that several can be added in turn.
 */
export function OrderAgainSection() {
  const { t } = useTranslation();
  const { formatBoxes } = useOrderFormatter();
  const { leadFreeOnly } = useSettings();
  const { addItem } = usePadActions();
  const padProductIds =
    usePad(pad => pad.map(line => line.productId)).data ?? [];
  const orders = useRecentOrders().data;
  const rankedItems = useMemo(
    () => rankOrderedProducts(orders ?? []),
    [orders],
  );
  const products = useProductLookup(rankedItems);

  const topProducts = rankedItems
    .map(item => ({
      item: refreshItem(item, products),
      product: findItemProduct(item, products),
    }))
    .filter(
      ({ product }) =>
        !isDiscontinued(product) &&
        !(leadFreeOnly && product?.material === 'lead'),
    )
    // A re-created product can be in the history under both of its ids.
    .filter(
      ({ item }, index, entries) =>
        entries.findIndex(entry => entry.item.productId === item.productId) ===
        index,
    )
    .slice(0, SUGGESTION_COUNT);
  const suggestions = topProducts.filter(
    ({ item }) => !padProductIds.includes(item.productId),
  );
  const hasOtherLines =
    padProductIds.length > topProducts.length - suggestions.length;
  if (suggestions.length === 0 || hasOtherLines) {
    return null;
  }

  return (
    <Section title={t('order.again.title')}>
      <ListCard>
        {suggestions.map(({ item, product }) => (
          <ItemRow
            key={item.productId}
            item={item}
            product={product}
            details={
              <>
                <ItemCaption item={item} />
                <Text variant="caption">
                  {t('order.again.usual', {
                    boxes: formatBoxes(item.quantity),
                  })}
                </Text>
              </>
            }
            trailing={
              <AddButton
                accessibilityLabel={t('order.addPart', {
                  part: item.partNumber,
                })}
                onPress={() => addItem(item, 'manual')}
              />
            }
          />
        ))}
      </ListCard>
    </Section>
  );
}
