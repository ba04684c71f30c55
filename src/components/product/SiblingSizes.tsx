import { useNavigation } from '@react-navigation/native';

import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useProductGroup } from '../../hooks/useProducts';
import { useWeightFormatter } from '../../hooks/useWeightFormatter';
import { spacing } from '../../theme';
import { Button, ChipScroller, Text } from '../ui';

interface SiblingSizesProps {
  series: string;
  selectedId: string;
  onSelect: (productId: string) => void;
}

/** The sizes of a series as chips, with a link to its size grid. */
export function SiblingSizes({
  series,
  selectedId,
  onSelect,
}: SiblingSizesProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { formatStampedSize, formatStampedWeight } = useWeightFormatter();
  const siblings = useProductGroup({ series }).data ?? [];
  if (siblings.every(sibling => sibling.id === selectedId)) {
    return null;
  }
  const hasOneUnit = new Set(siblings.map(size => size.nominalUnit)).size === 1;
  const formatSize = hasOneUnit ? formatStampedSize : formatStampedWeight;
  // Products of equal size, such as two box quantities, differ by part number.
  const areSizesDistinct =
    new Set(siblings.map(formatSize)).size === siblings.length;
  return (
    <View>
      <View style={styles.titleRow}>
        <Text role="heading" variant="section" style={styles.title}>
          {t('catalog.detail.sizes')}
        </Text>
        <Button
          variant="text"
          size="small"
          icon="view-grid-outline"
          label={t('catalog.detail.allSizes')}
          onPress={() => navigation.navigate('SizeGrid', { series })}
        />
      </View>
      <ChipScroller
        chips={siblings.map(sibling => ({
          key: sibling.id,
          label:
            (areSizesDistinct && formatSize(sibling)) || sibling.partNumber,
          accessibilityLabel:
            (areSizesDistinct && formatStampedWeight(sibling)) ||
            sibling.partNumber,
          isSelected: sibling.id === selectedId,
          onPress: () => onSelect(sibling.id),
        }))}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  titleRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    marginTop: -spacing.sm,
  },
  title: { flexGrow: 1 },
});
