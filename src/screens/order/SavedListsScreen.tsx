import { useTranslation } from 'react-i18next';

import { BackToPadMessage } from '../../components/order/BackToPadMessage';
import { SavedListCard } from '../../components/order/SavedListCard';
import { QueryView, Screen, ScrollBody, Text } from '../../components/ui';
import { useSavedLists } from '../../hooks/useSavedLists';

export function SavedListsScreen() {
  const { t } = useTranslation();
  const query = useSavedLists();
  return (
    <Screen title={t('order.lists.title')}>
      <QueryView query={query}>
        {lists =>
          lists.length === 0 ? (
            <BackToPadMessage
              icon="format-list-bulleted"
              title={t('order.lists.emptyTitle')}
              message={t('order.lists.emptyMessage')}
            />
          ) : (
            <ScrollBody>
              <SavedListCard lists={lists} />
              <Text variant="caption" color="textMuted" isCentered>
                {t('order.lists.emptyMessage')}
              </Text>
            </ScrollBody>
          )
        }
      </QueryView>
    </Screen>
  );
}
