import { selectionAsync } from 'expo-haptics';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Product } from '../../domain/catalog';
import type { AddedBy } from '../../domain/orderLine';
import { usePad, usePadActions } from '../../hooks/useOrderPad';
import { sizes } from '../../theme';
import { Button } from '../ui';
import { PadLineStepper } from './PadLineStepper';

interface AddToPadControlProps {
  product: Product;
  addedBy: AddedBy;
  isFullWidth?: boolean;
}

/** An Add button that becomes the stepper of the product's pad line. */
export function AddToPadControl({
  product,
  addedBy,
  isFullWidth,
}: AddToPadControlProps) {
  const { t } = useTranslation();
  const { addProduct } = usePadActions();
  const { data: line } = usePad(pad =>
    pad.find(({ productId }) => productId === product.id),
  );
  if (line) {
    return <PadLineStepper line={line} isFullWidth={isFullWidth} />;
  }
  return (
    <Button
      variant="outlined"
      size="small"
      label={t('order.add')}
      accessibilityLabel={t('order.addPart', { part: product.partNumber })}
      onPress={() => {
        void selectionAsync();
        void addProduct(product, addedBy);
      }}
      style={isFullWidth ? styles.fullWidth : styles.button}
    />
  );
}

const styles = StyleSheet.create({
  button: { minWidth: sizes.touchTarget * 1.75 },
  fullWidth: { alignSelf: 'stretch' },
});
