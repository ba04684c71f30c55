import { FlashList } from '@shopify/flash-list';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { Product } from '../../domain/catalog';
import { spacing } from '../../theme';
import { PadPill, padPillClearance } from '../order/PadPill';
import { HiddenLeadNotice } from '../product/HiddenLeadNotice';
import { UnavailableState } from '../product/UnavailableState';
import { ProductCard } from './ProductCard';
import { SeriesHeading } from './SeriesHeading';
import { useColumnCount } from './useCatalogLayout';

type GridItem =
  | { kind: 'heading'; series: string | undefined; products: Product[] }
  | { kind: 'size'; product: Product };

function createGridItems(products: Product[]): GridItem[] {
  const seriesNames = new Set(products.map(product => product.series));
  return [...seriesNames].flatMap((series): GridItem[] => {
    const sizes = products.filter(product => product.series === series);
    return [
      { kind: 'heading', series, products: sizes },
      ...sizes.map(product => ({ kind: 'size' as const, product })),
    ];
  });
}

interface SizeGridProps {
  products: Product[];
  hiddenLeadCount: number;
}

export function SizeGrid({ products, hiddenLeadCount }: SizeGridProps) {
  const { t } = useTranslation();
  const columnCount = useColumnCount(2 * spacing.md);
  if (products.length === 0) {
    return (
      <UnavailableState
        title={t('catalog.sizeGrid.empty.title')}
        message={
          hiddenLeadCount > 0
            ? t('catalog.lead.hidden', { count: hiddenLeadCount })
            : t('catalog.sizeGrid.empty.message')
        }
      />
    );
  }
  return (
    <View style={styles.container}>
      <FlashList
        data={createGridItems(products)}
        numColumns={columnCount}
        keyExtractor={item =>
          item.kind === 'size' ? item.product.id : `series ${item.series}`
        }
        getItemType={item => item.kind}
        overrideItemLayout={(layout, item) => {
          layout.span = item.kind === 'heading' ? columnCount : 1;
        }}
        renderItem={({ item }) =>
          item.kind === 'size' ? (
            <ProductCard product={item.product} variant="size" />
          ) : (
            <SeriesHeading
              title={item.series ?? t('catalog.sizeGrid.otherSizes')}
              products={item.products}
            />
          )
        }
        contentContainerStyle={styles.content}

        ListFooterComponent={<HiddenLeadNotice count={hiddenLeadCount} />}
        ListFooterComponentStyle={styles.footer}
      />
      <PadPill />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
  content: { paddingHorizontal: spacing.md, paddingBottom: padPillClearance },
  footer: { alignItems: 'center', paddingTop: spacing.md },
});
