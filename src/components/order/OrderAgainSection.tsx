import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { rankOrderedProducts } from '../../domain/orderHabits';
import {
  createProductItem,
  findItemProduct,
  isDiscontinued,
} from '../../domain/orderLine';
import { useRecentOrders } from '../../hooks/useOrderHistory';
import { usePad, usePadActions } from '../../hooks/useOrderPad';
import { useProductLookup } from '../../hooks/useProductLookup';
import { useSettings } from '../../hooks/useSettings';
import { Button, ListCard, Section } from '../ui';
import { ItemRow } from './ItemRow';
import { useOrderFormatter } from './useOrderFormatter';

/** Also the number of pad lines from which suggestions would be in the way. */
export const SUGGESTION_COUNT = 5;

/** The most-ordered products that are not on the pad, with their usual quantity. */
export function OrderAgainSection() {
  const { t } = useTranslation();
  const { formatBoxes } = useOrderFormatter();
  const { leadFreeOnly } = useSettings();
  const { addItem } = usePadActions();
  const padProductIds = usePad(pad => pad.map(line => line.productId)).data;
  const orders = useRecentOrders().data;
  const rankedItems = useMemo(
    () => rankOrderedProducts(orders ?? []),
    [orders],
  );
  const products = useProductLookup(rankedItems);

  const suggestions = rankedItems
    .map(item => ({ item, product: findItemProduct(item, products) }))
    .filter(
      ({ item, product }) =>
        !padProductIds?.includes(item.productId) &&
        !isDiscontinued(product) &&
        !(leadFreeOnly && product?.material === 'lead'),
    )
    .slice(0, SUGGESTION_COUNT)
    .map(({ item, product }) => ({
      product,
      item: product ? createProductItem(product, item.quantity) : item,
    }));
  if (suggestions.length === 0) {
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
            caption={t('order.again.usual', {
              boxes: formatBoxes(item.quantity),
            })}
            trailing={
              <Button
                variant="outlined"
                size="small"
                label={t('order.add')}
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
