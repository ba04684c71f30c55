import { useTranslation } from 'react-i18next';

import type { Product } from '../../domain/catalog';
import type { AddedBy } from '../../domain/orderLine';
import { usePad, usePadActions } from '../../hooks/useOrderPad';
import { AddButton } from './AddButton';
import { PadLineStepper } from './PadLineStepper';

interface AddToPadControlProps {
  product: Product;
  addedBy: AddedBy;
}

/** An Add button that becomes the stepper of the product's pad line. */
export function AddToPadControl({ product, addedBy }: AddToPadControlProps) {
  const { t } = useTranslation();
  const { addProduct } = usePadActions();
  const { data: line } = usePad(pad =>
    pad.find(({ productId }) => productId === product.id),
  );
  if (line) {
    return <PadLineStepper line={line} />;
  }
  return (
    <AddButton
      accessibilityLabel={t('order.addPart', { part: product.partNumber })}
      onPress={() => addProduct(product, addedBy)}
    />
  );
}
