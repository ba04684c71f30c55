import { selectionAsync } from 'expo-haptics';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useShowToast } from '../../context/ToastContext';
import type { Product } from '../../domain/catalog';
import { MAX_QUANTITY, MIN_QUANTITY } from '../../domain/orderLine';
import { usePadActions } from '../../hooks/useOrderPad';
import { sizes, spacing, useIsSingleColumn } from '../../theme';
import { ActionBar, Button, Stepper } from '../ui';

export function AddWithQuantityBar({ product }: { product: Product }) {
  const { t } = useTranslation();
  const isSingleColumn = useIsSingleColumn();
  const showToast = useShowToast();
  const { addProduct, undoAddition } = usePadActions();
  const [quantity, setQuantity] = useState(MIN_QUANTITY);

  async function addToPad() {
    void selectionAsync();
    const addition = await addProduct(product, 'search', quantity);
    // usePadActions reports a refusal and the quantity limit itself.
    if (addition && !addition.isAtLimit) {
      setQuantity(MIN_QUANTITY);
      showToast({
        tone: 'success',
        title: t('catalog.detail.added', { count: addition.addedQuantity }),
        message: t('catalog.detail.addedMessage', {
          partNumber: product.partNumber,
          quantity: addition.line.quantity,
        }),
        action: {
          label: t('common.undo'),
          onPress: () => void undoAddition(addition),
        },
      });
    }
  }

  return (
    <ActionBar>
      <View style={isSingleColumn ? styles.column : styles.row}>
        <Stepper
          subject={product.partNumber}
          value={quantity}
          min={MIN_QUANTITY}
          max={MAX_QUANTITY}
          onStep={delta =>
            setQuantity(current =>
              Math.min(MAX_QUANTITY, Math.max(MIN_QUANTITY, current + delta)),
            )
          }
          onSet={setQuantity}
          style={styles.stepper}
        />
        <Button
          label={t('catalog.detail.add')}
          onPress={addToPad}
          style={!isSingleColumn && styles.button}
        />
      </View>
    </ActionBar>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.md },
  column: { gap: spacing.sm },
  stepper: { minHeight: sizes.button },
  button: { flex: 1, paddingHorizontal: spacing.xs },
});
