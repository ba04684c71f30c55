import { selectionAsync } from 'expo-haptics';

import { MAX_QUANTITY, MIN_QUANTITY } from '../../domain/orderLine';
import type { PadLine } from '../../domain/orderPad';
import { usePadActions } from '../../hooks/useOrderPad';
import { Stepper } from '../ui';

export function PadLineStepper({ line }: { line: PadLine }) {
  const { adjustQuantity, setQuantity, removeLine } = usePadActions();
  return (
    <Stepper
      subject={line.partNumber}
      value={line.quantity}
      min={MIN_QUANTITY}
      max={MAX_QUANTITY}
      onStep={delta => {
        void selectionAsync();
        void adjustQuantity(line.id, delta);
      }}
      onSet={quantity => setQuantity(line.id, quantity)}
      onRemove={() => removeLine(line.id)}
    />
  );
}
