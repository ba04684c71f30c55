import { useTranslation } from 'react-i18next';

import { BackToPadMessage } from '../../components/order/BackToPadMessage';
import { ItemList } from '../../components/order/ItemList';
import { OrderFacts } from '../../components/order/OrderFacts';
import { SaveAsListButton } from '../../components/order/SaveAsListButton';
import { useCopyToPad } from '../../components/order/useCopyToPad';
import { useOrderFormatter } from '../../components/order/useOrderFormatter';
import {
  ActionBar,
  Button,
  ButtonRow,
  QueryView,
  Screen,
  Section,
} from '../../components/ui';
import { useSentOrder } from '../../hooks/useOrderHistory';
import type { ScreenProps } from '../../navigation/routes';

export function OrderDetailScreen({ route }: ScreenProps<'OrderDetail'>) {
  const { t } = useTranslation();
  const query = useSentOrder(route.params.orderId);
  const copyToPad = useCopyToPad(query.data?.lines ?? []);
  const { formatTotals } = useOrderFormatter();
  return (
    <Screen title={t('order.detail.title')}>
      <QueryView query={query}>
        {order =>
          order ? (
            <>
              <ItemList
                items={order.lines}
                header={
                  <>
                    <OrderFacts order={order} />
                    <Section title={formatTotals(order.lines)} />
                  </>
                }
              />
              <ActionBar>
                <ButtonRow>
                  <SaveAsListButton
                    variant="outlined"
                    getItems={() => order.lines}
                  />
                  <Button
                    label={t('order.detail.copy')}
                    onPress={() => copyToPad(order.lines)}
                  />
                </ButtonRow>
              </ActionBar>
            </>
          ) : (
            <BackToPadMessage
              icon="history"
              title={t('order.detail.missingTitle')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
