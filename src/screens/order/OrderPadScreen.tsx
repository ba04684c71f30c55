import { useTranslation } from 'react-i18next';

import { EmptyPad } from '../../components/order/EmptyPad';
import {
  type LineReference,
  PadEditor,
} from '../../components/order/PadEditor';
import { useDelayedRemoval } from '../../components/order/useDelayedRemoval';
import { QueryView, Screen } from '../../components/ui';
import type { Pad } from '../../domain/orderPad';
import { useOrderHeader } from '../../hooks/useOrderHeader';
import { usePad } from '../../hooks/useOrderPad';
import type { ScreenProps } from '../../navigation/routes';

export function OrderPadScreen({ navigation }: ScreenProps<'OrderPad'>) {
  const { t } = useTranslation();
  const linesQuery = usePad(selectLineReferences);
  const headerQuery = useOrderHeader();
  return (
    <Screen
      title={t('order.pad.title')}
      actions={[
        {
          icon: 'barcode-scan',
          label: t('order.pad.scanProducts'),
          onPress: () => navigation.navigate('ProductScanner'),
        },
        {
          icon: 'format-list-bulleted',
          label: t('order.lists.title'),
          onPress: () => navigation.navigate('SavedLists'),
        },
        {
          icon: 'history',
          label: t('order.history.title'),
          onPress: () => navigation.navigate('OrderHistory'),
        },
      ]}
    >
      <QueryView query={headerQuery}>
        {() => (
          <QueryView query={linesQuery}>
            {lines => <PadContent lines={lines} />}
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}

function PadContent({ lines }: { lines: readonly LineReference[] }) {
  const shownLines = useDelayedRemoval(lines);
  return shownLines.length > 0 ? (
    <PadEditor lines={shownLines} />
  ) : (
    <EmptyPad />
  );
}

/** Omits quantities and notes, so editing them does not re-render the screen. */
function selectLineReferences(pad: Pad): LineReference[] {
  return pad.map(({ id, productId, partNumber }) => ({
    id,
    productId,
    partNumber,
  }));
}
