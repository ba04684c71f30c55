import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { usePadActions, usePadTotals } from '../../hooks/useOrderPad';
import { createThemedStyles, radius, spacing } from '../../theme';
import { Button, Text, useDialog } from '../ui';
import { useOrderFormatter } from './useOrderFormatter';

/** The top of the pad's card: the totals and "Clear pad". */
export function PadSummary() {
  const { t } = useTranslation();
  const styles = useStyles();
  const totals = usePadTotals();
  const { clearPad } = usePadActions();
  const { askConfirmation } = useDialog();
  const { formatCounts } = useOrderFormatter();

  async function confirmClearing() {
    const isConfirmed = await askConfirmation({
      icon: 'trash-can-outline',
      title: t('order.pad.clearTitle'),
      message: t('order.pad.clearMessage'),
      confirmLabel: t('order.pad.clearConfirm'),
    });
    if (isConfirmed) {
      await clearPad();
    }
  }

  return (
    <View style={styles.summary}>
      <Text
        aria-live="polite"
        variant="section"
        isTabular
        style={styles.totals}
      >
        {formatCounts(totals)}
      </Text>
      <Button
        variant="text"
        size="small"
        label={t('order.pad.clear')}
        onPress={confirmClearing}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
    paddingVertical: spacing.xxs,
    paddingLeft: spacing.md,
    paddingRight: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
    borderTopLeftRadius: radius.card,
    borderTopRightRadius: radius.card,
  },
  totals: { paddingVertical: spacing.sm },
}));
