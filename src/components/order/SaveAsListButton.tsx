import { randomUUID } from 'expo-crypto';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import type { OrderItem } from '../../domain/orderLine';
import { useSaveList } from '../../hooks/useSavedLists';
import { Button } from '../ui';
import type { ButtonProps } from '../ui/Button';
import { useListNameDialog } from './useListNameDialog';

interface SaveAsListButtonProps extends Pick<ButtonProps, 'variant' | 'size'> {
  /** Called after the list is named, so the caller need not subscribe to the pad. */
  getItems: () => readonly OrderItem[];
}

export function SaveAsListButton({
  getItems,
  ...buttonProps
}: SaveAsListButtonProps) {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const askForListName = useListNameDialog();
  const { mutate: saveList } = useSaveList();

  async function saveNamedList() {
    const name = await askForListName();
    if (name === null) {
      return;
    }
    const createdAt = new Date().toISOString();
    saveList(
      { id: randomUUID(), name, createdAt, items: getItems() },
      {
        onSuccess: () =>
          showToast({ title: t('order.lists.saved'), message: name }),
      },
    );
  }

  return (
    <Button
      {...buttonProps}
      icon="playlist-plus"
      label={t('order.lists.save')}
      onPress={saveNamedList}
    />
  );
}
