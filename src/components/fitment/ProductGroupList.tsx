import { FlashList } from '@shopify/flash-list';
import type { ReactNode, Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type ScrollViewProps } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';

import type { Product, ProductCategory } from '../../domain/catalog';
import type { ProductGroup } from '../../domain/fitment';
import { sizes, spacing } from '../../theme';
import { padPillClearance } from '../order/PadPill';
import { HiddenLeadNotice } from '../product/HiddenLeadNotice';
import { ProductRow } from '../product/ProductRow';
import { Divider, Text } from '../ui';

interface ProductGroupListProps {
  groups: ProductGroup[];
  hiddenLeadCount: number;
  renderCaption?: (product: Product) => ReactNode;
  footer?: ReactNode;
  /** The content above the products, which scrolls with them. */
  children: ReactNode;
}

/** Leaves room for the first product between the focused field and the keyboard. */
function KeyboardScrollView(
  props: ScrollViewProps & { ref?: Ref<KeyboardAwareScrollViewRef> },
) {
  return <KeyboardAwareScrollView bottomOffset={3 * sizes.field} {...props} />;
}

export function ProductGroupList({
  groups,
  hiddenLeadCount,
  renderCaption,
  footer,
  children,
}: ProductGroupListProps) {
  const { t } = useTranslation();
  const rows = groups.flatMap<ProductCategory | Product>(group => [
    group.category,
    ...group.products,
  ]);
  return (
    <FlashList
      data={rows}
      keyExtractor={row => (typeof row === 'string' ? `group:${row}` : row.id)}
      getItemType={row => typeof row}
      renderItem={({ item, index }) =>
        typeof item === 'string' ? (
          <Text role="heading" variant="section" style={styles.title}>
            {t(`fitment.groups.${item}`)}
          </Text>
        ) : (
          <>
            {typeof rows[index - 1] !== 'string' && <Divider />}
            <ProductRow
              product={item}
              addedBy="fitment"
              caption={renderCaption?.(item)}
            />
          </>
        )
      }
      ListHeaderComponent={
        <View style={styles.block}>
          {children}
          <HiddenLeadNotice count={hiddenLeadCount} />
        </View>
      }
      ListFooterComponent={
        footer ? <View style={styles.block}>{footer}</View> : null
      }
      renderScrollComponent={KeyboardScrollView}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: padPillClearance },
  block: { gap: spacing.md, paddingTop: spacing.lg },
  title: { paddingTop: spacing.lg },
});
