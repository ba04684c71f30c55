import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackToPadMessage } from '../../components/order/BackToPadMessage';
import { ItemList } from '../../components/order/ItemList';
import { useCopyToPad } from '../../components/order/useCopyToPad';
import { useListNameDialog } from '../../components/order/useListNameDialog';
import { useOrderFormatter } from '../../components/order/useOrderFormatter';
import {
  ActionBar,
  Button,
  ButtonRow,
  QueryView,
  Screen,
  Text,
  useDialog,
} from '../../components/ui';
import { useShowToast } from '../../context/ToastContext';
import type { SavedList } from '../../domain/order';
import { getProductIds, refreshItem } from '../../domain/orderLine';
import { useProductLookup } from '../../hooks/useProductLookup';
import {
  useDeleteList,
  useSavedList,
  useSaveList,
} from '../../hooks/useSavedLists';
import type { ScreenProps } from '../../navigation/routes';

export function SavedListDetailScreen({
  navigation,
  route,
}: ScreenProps<'SavedListDetail'>) {
  const { t } = useTranslation();
  const query = useSavedList(route.params.listId);
  const showToast = useShowToast();
  const { askConfirmation } = useDialog();
  const askForListName = useListNameDialog();
  const items = query.data?.items ?? [];
  const products = useProductLookup(items);
  const copyToPad = useCopyToPad(items);
  const { formatTotals } = useOrderFormatter();
  const { mutate: saveList } = useSaveList();
  const { mutate: deleteList } = useDeleteList();

  async function renameList(list: SavedList) {
    const name = await askForListName(list);
    if (name !== null) {
      saveList({ ...list, name });
    }
  }

  async function confirmDeletion(list: SavedList) {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('order.lists.deleteTitle', { name: list.name }),
      message: t('order.lists.deleteMessage'),
      confirmLabel: t('order.lists.deleteConfirm'),
    });
    if (!isConfirmed) {
      return;
    }
    deleteList(list.id, {
      onSuccess() {
        navigation.goBack();
        showToast({
          tone: 'neutral',
          title: t('order.lists.deleted'),
          message: list.name,
          action: { label: t('common.undo'), onPress: () => saveList(list) },
        });
      },
    });
  }

  const list = query.data;
  const productIds = getProductIds(
    items.map(item => refreshItem(item, products)),
  );
  return (
    <Screen
      title={t('order.lists.detailTitle')}
      actions={
        list
          ? [
              {
                icon: 'pencil-outline',
                label: t('order.lists.rename'),
                onPress: () => renameList(list),
              },
              {
                icon: 'trash-can-outline',
                label: t('order.lists.delete'),
                onPress: () => confirmDeletion(list),
              },
            ]
          : []
      }
    >
      <QueryView query={query}>
        {() =>
          list ? (
            <>
              <ItemList
                items={list.items}
                header={
                  <View>
                    <Text role="heading" variant="heading">
                      {list.name}
                    </Text>
                    <Text color="textMuted">{formatTotals(list.items)}</Text>
                  </View>
                }
              />
              <ActionBar>
                <ButtonRow>
                  {productIds.length > 0 && (
                    <Button
                      variant="outlined"
                      icon="printer-outline"
                      label={t('order.lists.binLabels')}
                      onPress={() =>
                        navigation.navigate('BinLabels', {
                          title: list.name,
                          productIds,
                        })
                      }
                    />
                  )}
                  <Button
                    icon="plus"
                    label={t('order.lists.addToPad')}
                    onPress={() => copyToPad(list.items)}
                  />
                </ButtonRow>
              </ActionBar>
            </>
          ) : (
            <BackToPadMessage
              icon="format-list-bulleted"
              title={t('order.lists.missingTitle')}
            />
          )
        }
      </QueryView>
    </Screen>
  );
}
