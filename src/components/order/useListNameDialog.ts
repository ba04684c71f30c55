import { useTranslation } from 'react-i18next';

import { MAX_LIST_NAME_LENGTH, type SavedList } from '../../domain/order';
import { collapseWhitespace } from '../../domain/text';
import { useSavedLists } from '../../hooks/useSavedLists';
import { useDialog } from '../ui';

const toNameKey = (name: string) => collapseWhitespace(name).toLowerCase();

/** Asks for the name of a new list, or of `renamedList`. Null means cancelled. */
export function useListNameDialog() {
  const { t } = useTranslation();
  const { askForText } = useDialog();
  const lists = useSavedLists().data ?? [];

  return async function askForListName(renamedList?: SavedList) {
    const takenKeys = lists
      .filter(list => list.id !== renamedList?.id)
      .map(list => toNameKey(list.name));
    const name = await askForText({
      title: t(renamedList ? 'order.lists.rename' : 'order.lists.save'),
      message: renamedList ? undefined : t('order.lists.saveMessage'),
      confirmLabel: t('common.save'),
      initialValue: renamedList?.name,
      field: {
        label: t('order.lists.name'),
        placeholder: t('order.lists.namePlaceholder'),
        maxLength: MAX_LIST_NAME_LENGTH,
        selectTextOnFocus: true,
      },
      validate(typed) {
        if (toNameKey(typed) === '') {
          return t('order.lists.nameMissing');
        }
        return takenKeys.includes(toNameKey(typed))
          ? t('order.lists.nameTaken')
          : undefined;
      },
    });
    return name === null ? null : collapseWhitespace(name);
  };
}
