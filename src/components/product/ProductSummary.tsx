import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { useSettings } from '../../hooks/useSettings';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
} from '../../theme';
import { Badge, Banner, Text } from '../ui';
import { formatProductName } from './formatProductName';
import { LeadBadge } from './LeadBadge';
import { LineTag } from './LineTag';
import { ProductImage } from './ProductImage';

export const productPanelHeight = sizes.thumbnail * 3;

/** The image, name and badges at the top of Product detail. */
export function ProductSummary({ product }: { product: Product }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const isCompact = useIsCompact();
  const { leadFreeOnly } = useSettings();
  const { material, rimTypes } = product;
  const shownRimTypes = rimTypes.includes('any')
    ? (['any'] as const)
    : rimTypes;
  return (
    <View style={styles.summary}>
      <View style={[styles.panel, isCompact && styles.compactPanel]}>
        <ProductImage product={product} />
        <LineTag line={product.line} />
      </View>
      <Text role="heading" variant="heading">
        {formatProductName(product.name)}
      </Text>
      <View style={styles.badges}>
        {material === 'lead' && <LeadBadge />}
        {(material === 'zinc' || material === 'steel') && (
          <Badge tone="success" icon="leaf" label={t('catalog.lead.free')} />
        )}
        {shownRimTypes.map(rimType => (
          <Badge key={rimType} label={t(`catalog.rimType.${rimType}`)} />
        ))}
      </View>
      {!product.active && (
        <Banner
          tone="warning"
          title={t('catalog.detail.discontinued.title')}
          message={t('catalog.detail.discontinued.message')}
        />
      )}
      {product.active && leadFreeOnly && material === 'lead' && (
        <Banner tone="warning" message={t('catalog.lead.warning')} />
      )}
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  summary: { gap: spacing.sm },
  panel: {
    height: productPanelHeight,
    marginBottom: spacing.xs,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  compactPanel: { height: sizes.thumbnail * 2 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
}));
