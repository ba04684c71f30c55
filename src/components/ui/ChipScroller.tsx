import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';

import { spacing } from '../../theme';
import { Chip, type ChipProps } from './Chip';

/** One edge-to-edge row of chips in a ScrollBody. It opens on the selected chip. */
export function ChipScroller({
  chips,
}: {
  chips: (ChipProps & { key: string })[];
}) {
  const { width } = useWindowDimensions();
  const scrollRef = useRef<ScrollView>(null);
  const [offset, setOffset] = useState(0);
  useEffect(() => {
    scrollRef.current?.scrollTo({ x: offset, animated: false });
  }, [offset]);

  function centerChip({ nativeEvent: { layout } }: LayoutChangeEvent) {
    setOffset(Math.max(0, layout.x - (width - layout.width) / 2));
  }

  return (
    <ScrollView
      ref={scrollRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      {chips.map(({ key, ...chip }) => (
        <View key={key} onLayout={chip.isSelected ? centerChip : undefined}>
          <Chip {...chip} />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
