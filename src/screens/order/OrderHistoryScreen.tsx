import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { BackToPadMessage } from '../../components/order/BackToPadMessage';
import { HistoryRow } from '../../components/order/HistoryRow';
import { QueryView, Screen } from '../../components/ui';
import { useOrderHistory } from '../../hooks/useOrderHistory';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function OrderHistoryScreen({
  navigation,
}: ScreenProps<'OrderHistory'>) {
  const { t } = useTranslation();
  const query = useOrderHistory();
  return (
    <Screen title={t('order.history.title')}>
      <QueryView query={query}>
        {orders =>
          orders.length === 0 ? (
            <BackToPadMessage
              icon="history"
              title={t('order.history.emptyTitle')}
              message={t('order.history.emptyMessage')}
            />
          ) : (
            <FlashList
              testID="order-history"
              data={orders}
              keyExtractor={order => order.id}
              contentContainerStyle={styles.content}
              maintainVisibleContentPosition={{ disabled: true }}
              onEndReached={() => query.fetchNextPage({ cancelRefetch: false })}
              renderItem={({ item, index }) => (
                <HistoryRow
                  order={item}
                  newerOrder={orders[index - 1]}
                  onPress={() =>
                    navigation.navigate('OrderDetail', { orderId: item.id })
                  }
                />
              )}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
