import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { isDiscontinued } from '../../domain/orderLine';
import { useSettings } from '../../hooks/useSettings';
import { spacing } from '../../theme';
import { LeadBadge } from '../product/LeadBadge';
import { Badge } from '../ui';

/** `product` is a result of `findItemProduct`. */
export function ItemBadges({ product }: { product?: Product | null }) {
  const { t } = useTranslation();
  const { leadFreeOnly } = useSettings();
  const isLead = product?.material === 'lead';
  if (!isLead && !isDiscontinued(product)) {
    return null;
  }
  return (
    <View style={styles.badges}>
      {isDiscontinued(product) && (
        <Badge
          tone="warning"
          icon="cancel"
          label={t('order.line.discontinued')}
        />
      )}
      {isLead && !leadFreeOnly && <LeadBadge />}
      {isLead && leadFreeOnly && (
        <Badge
          tone="error"
          icon="alert-circle-outline"
          label={t('order.line.leadFlag')}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  badges: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    gap: spacing.xs,
    paddingVertical: spacing.xxs,
  },
});
