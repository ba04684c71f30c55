import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet, View } from 'react-native';

import { getLineName } from '../../domain/catalog';
import type { ProductFilters } from '../../domain/searchQuery';
import { useClipStyles } from '../../hooks/useCatalogRecords';
import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { spacing } from '../../theme';
import { Button, ButtonRow, Chip, Section, Sheet } from '../ui';

interface FilterGroup {
  name: Exclude<keyof ProductFilters, 'category'>;
  options: { value: string; label: string }[];
}

function useFilterGroups(): FilterGroup[] {
  const { t } = useTranslation();
  const manufacturer = useCatalogStatus().data?.manufacturer;
  const clipStyles = useClipStyles().data ?? [];
  return [
    {
      name: 'line',
      options: (['lineA', 'lineB'] as const).flatMap(value =>
        manufacturer ? { value, label: getLineName(manufacturer, value) } : [],
      ),
    },
    {
      name: 'rimType',
      options: (['steel', 'alloy'] as const).map(value => ({
        value,
        label: t(`catalog.rimType.${value}`),
      })),
    },
    {
      name: 'clipStyleCode',
      options: clipStyles.map(({ code }) => ({ value: code, label: code })),
    },
    {
      name: 'material',
      options: (['zinc', 'steel', 'lead'] as const).map(value => ({
        value,
        label: t(`catalog.material.${value}`),
      })),
    },
  ];
}

interface FilterBarProps {
  filters: ProductFilters;
  resultCount: number;
  onChange: (filters: ProductFilters) => void;
}

/** A chip per filter. An unset chip opens the sheet and a set one clears itself. */
export function FilterBar({ filters, resultCount, onChange }: FilterBarProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const groups = useFilterGroups();
  const setFilter = (name: FilterGroup['name'], value?: string) =>
    onChange({ ...filters, [name]: value });

  // Set filters come first, so that none hides past the edge of the screen.
  const activeGroups = groups.filter(({ name }) => filters[name]);
  const unsetGroups = groups.filter(({ name }) => !filters[name]);

  return (
    <View>
      <ScrollView
        key={activeGroups.length}
        horizontal
        keyboardShouldPersistTaps="handled"
        showsHorizontalScrollIndicator={false}
        contentContainerStyle={styles.bar}
      >
        {activeGroups.map(({ name, options }) => {
          const label =
            options.find(({ value }) => value === filters[name])?.label ??
            String(filters[name]);
          return (
            <Chip
              key={name}
              isSelected
              label={label}
              accessibilityLabel={t('catalog.filters.remove', { value: label })}
              trailingIcon="close"
              onPress={() => setFilter(name)}
            />
          );
        })}
        {unsetGroups.map(({ name }) => (
          <Chip
            key={name}
            label={t(`catalog.filters.${name}`)}
            accessibilityLabel={t('catalog.filters.filterBy', {
              name: t(`catalog.filters.${name}`),
            })}
            trailingIcon="chevron-down"
            onPress={() => setIsSheetOpen(true)}
          />
        ))}
      </ScrollView>
      <Sheet
        isVisible={isSheetOpen}
        title={t('catalog.filters.title')}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <ButtonRow>
            <Button
              variant="outlined"
              label={t('catalog.filters.clear')}
              isDisabled={activeGroups.length === 0}
              onPress={() => onChange({ category: filters.category })}
            />
            <Button
              label={t('catalog.filters.show', { count: resultCount })}
              onPress={() => setIsSheetOpen(false)}
            />
          </ButtonRow>
        }
      >
        {groups.map(({ name, options }) => (
          <Section key={name} title={t(`catalog.filters.${name}`)}>
            <View style={styles.options}>
              {options.map(({ value, label }) => (
                <Chip
                  key={value}
                  label={label}
                  isSelected={filters[name] === value}
                  onPress={() =>
                    setFilter(name, filters[name] === value ? undefined : value)
                  }
                />
              ))}
            </View>
          </Section>
        ))}
      </Sheet>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { gap: spacing.sm, padding: spacing.sm },
  options: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
