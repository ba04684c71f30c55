import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { useClearHistory, useOrderCount } from '../../hooks/useOrderHistory';
import { Button, ListCard, Section, useDialog, ValueRow } from '../ui';

export function HistorySection() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const { askConfirmation } = useDialog();
  const orderCount = useOrderCount().data ?? 0;
  const { mutate: clearHistory } = useClearHistory();

  async function confirmClearHistory() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('settings.history.confirmTitle'),
      message: t('settings.history.confirmMessage', { count: orderCount }),
      confirmLabel: t('settings.history.confirm'),
    });
    if (isConfirmed) {
      clearHistory(undefined, {
        onSuccess: () => showToast({ title: t('settings.history.cleared') }),
      });
    }
  }

  return (
    <Section title={t('settings.history.title')}>
      <ListCard>
        <ValueRow
          label={t('settings.history.onThisPhone')}
          value={t('settings.history.orderCount', { count: orderCount })}
        />
      </ListCard>
      <Button
        variant="outlined"
        icon="trash-can-outline"
        label={t('settings.history.clear')}
        isDisabled={orderCount === 0}
        onPress={confirmClearHistory}
      />
    </Section>
  );
}
