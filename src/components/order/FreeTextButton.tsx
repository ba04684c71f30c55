import { useTranslation } from 'react-i18next';

import { MAX_FREE_TEXT_LENGTH } from '../../domain/orderLine';
import { usePadActions } from '../../hooks/useOrderPad';
import { Button, useDialog } from '../ui';

/** Adds a line for a part that the catalog does not have. */
export function FreeTextButton() {
  const { t } = useTranslation();
  const { addFreeText } = usePadActions();
  const { askForText } = useDialog();

  async function askForPart() {
    const text = await askForText({
      title: t('order.freeText.title'),
      message: t('order.freeText.message'),
      confirmLabel: t('order.add'),
      field: {
        label: t('order.freeText.field'),
        maxLength: MAX_FREE_TEXT_LENGTH,
        autoCorrect: false,
      },
      validate: typed =>
        typed.trim()
          ? undefined
          : t('order.limits.freeText', { limit: MAX_FREE_TEXT_LENGTH }),
    });
    if (text !== null) {
      await addFreeText(text, 'manual');
    }
  }

  return (
    <Button
      variant="text"
      size="small"
      icon="pencil-plus-outline"
      label={t('order.freeText.action')}
      onPress={askForPart}
    />
  );
}
