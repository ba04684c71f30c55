import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, useWindowDimensions, View } from 'react-native';

import { getTotals } from '../../domain/orderLine';
import type { PadLine } from '../../domain/orderPad';
import { usePad } from '../../hooks/useOrderPad';
import { useProduct } from '../../hooks/useProducts';
import { useIsSingleColumn } from '../../theme';
import { ItemCaption } from '../order/ItemCaption';
import { ItemRow } from '../order/ItemRow';
import { PadLineStepper } from '../order/PadLineStepper';
import { Divider, Section, Text } from '../ui';

/** Leaves most of the screen to the camera. */
const MAX_HEIGHT_RATIO = 0.25;

/** The pad lines with `lineIds`, in that order, each with its stepper. */
export function ScannedLines({ lineIds }: { lineIds: string[] }) {
  const { t } = useTranslation();
  const { height } = useWindowDimensions();
  const isSingleColumn = useIsSingleColumn();
  const linesById = new Map(usePad().data?.map(line => [line.id, line]));
  const lines = lineIds.flatMap(id => linesById.get(id) ?? []);
  if (lines.length === 0) {
    return (
      <Text color="textMuted" isCentered>
        {t('scanner.product.nothingScanned')}
      </Text>
    );
  }
  return (
    <View style={styles.lines}>
      {!isSingleColumn && (
        <Section
          title={t('scanner.product.justScanned')}
          accessory={
            <Text variant="caption" color="textMuted" isTabular>
              {t('order.boxCount', { count: getTotals(lines).totalBoxes })}
            </Text>
          }
        />
      )}
      {/* Unlike FlashList, FlatList takes the height of a few rows. The key
          returns it to the top when another product is scanned. */}
      <FlatList
        key={lineIds[0]}
        data={lines}
        keyExtractor={line => line.id}
        renderItem={({ item }) => <ScannedLine line={item} />}
        ItemSeparatorComponent={Divider}
        initialNumToRender={4}
        windowSize={3}
        style={{ maxHeight: height * MAX_HEIGHT_RATIO }}
      />
    </View>
  );
}

const ScannedLine = memo(function ScannedLine({ line }: { line: PadLine }) {
  const { data: product } = useProduct(line.productId);
  return (
    <ItemRow
      item={line}
      product={product}
      details={<ItemCaption item={line} />}
      trailing={<PadLineStepper line={line} />}
    />
  );
});

const styles = StyleSheet.create({ lines: { flexShrink: 1 } });
