import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { ProductCategory } from '../../domain/catalog';
import {
  createThemedStyles,
  maxFontScale,
  radius,
  sizes,
  spacing,
} from '../../theme';
import { ProductDrawing } from '../illustrations/ProductDrawing';
import { Icon, Text, Touchable } from '../ui';
import { categoryRailWidth } from './useCatalogLayout';

const categories = [undefined, 'clip', 'adhesive', 'tool', 'other'] as const;
const icons = {
  all: 'view-grid-outline',
  tool: 'pliers',
  other: 'nut',
} as const;
const drawnWeightGrams = { clip: 60, adhesive: 7 };

interface CategoryRailProps {
  selected: ProductCategory | undefined;
  isVertical: boolean;
  onSelect: (category: ProductCategory | undefined) => void;
}

export function CategoryRail({
  selected,
  isVertical,
  onSelect,
}: CategoryRailProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View>
      <ScrollView
        horizontal={!isVertical}
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        showsVerticalScrollIndicator={false}
        contentContainerStyle={isVertical ? styles.column : styles.row}
      >
        {categories.map(category => {
          const name = category ?? 'all';
          const isSelected = category === selected;
          const color = isSelected ? 'onPrimary' : 'text';
          return (
            <Touchable
              key={name}
              label={t(`catalog.rail.${name}`)}
              aria-selected={isSelected}
              onPress={() => onSelect(category)}
              style={[
                styles.tile,
                isVertical ? styles.verticalTile : styles.horizontalTile,
                isSelected && styles.selectedTile,
              ]}
            >
              {isVertical && (
                <View style={styles.artwork}>
                  {name === 'clip' || name === 'adhesive' ? (
                    <ProductDrawing
                      isStamped={false}
                      product={{
                        category: name,
                        material: 'zinc',
                        weightGrams: drawnWeightGrams[name],
                      }}
                    />
                  ) : (
                    <Icon name={icons[name]} color={color} />
                  )}
                </View>
              )}
              <Text
                variant={isVertical ? 'labelStrong' : 'captionStrong'}
                color={color}
                numberOfLines={1}
                maxFontSizeMultiplier={isVertical ? 1 : maxFontScale.content}
              >
                {t(`catalog.rail.${name}`)}
              </Text>
            </Touchable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  column: {
    gap: spacing.sm,
    paddingVertical: spacing.sm,
    paddingLeft: spacing.sm,
  },
  row: {
    flexGrow: 1,
    gap: spacing.xs,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.sm,
  },
  tile: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.card,
  },
  verticalTile: {
    width: categoryRailWidth,
    gap: spacing.xs,
    paddingVertical: spacing.sm,
    borderWidth: 1,
    borderColor: colors.border,
  },
  horizontalTile: {
    flexGrow: 1,
    minWidth: sizes.touchTarget,
    minHeight: sizes.touchTarget,
    paddingHorizontal: spacing.xs,
    backgroundColor: colors.surface,
  },
  selectedTile: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
  artwork: {
    width: sizes.thumbnail,
    height: sizes.icon + spacing.lg,
    alignItems: 'center',
    justifyContent: 'center',
  },
}));
