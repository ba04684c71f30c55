import { FlashList } from '@shopify/flash-list';
import { View } from 'react-native';

import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
  useIsSingleColumn,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface OptionSection {
  title: string;
  options: string[];
}

interface OptionListProps {
  sections: OptionSection[];
  /** `link` rows lead to another list; a `choice` row stays, selected. */
  variant: 'grid' | 'link' | 'choice';
  selectedOption?: string;
  onSelect: (option: string) => void;
}

export function OptionList({
  sections,
  variant,
  selectedOption,
  onSelect,
}: OptionListProps) {
  const styles = useStyles();
  const isGrid = variant === 'grid';
  const compactColumnCount = useIsSingleColumn() ? 2 : 3;
  const gridColumnCount = useIsCompact() ? compactColumnCount : 4;
  const columnCount = isGrid ? gridColumnCount : 1;
  const rows = sections
    .filter(({ options }) => options.length > 0)
    .flatMap(({ title, options }) => [
      { type: 'title', text: title },
      ...options.map(text => ({ type: 'option', text })),
    ]);

  function renderOption(option: string) {
    const isSelected = option === selectedOption;
    return (
      <Touchable
        label={option}
        aria-selected={isSelected}
        onPress={() => onSelect(option)}
        style={[styles.option, isSelected && styles.selected]}
      >
        <Text
          variant="subtitle"
          color={isSelected ? 'primaryText' : 'text'}
          isCentered={isGrid}
          isTabular={isGrid}
          style={[styles.label, !isGrid && styles.rowLabel]}
        >
          {option}
        </Text>
        {variant === 'link' && <Icon name="chevron-right" color="textMuted" />}
        {variant === 'choice' && (
          <Icon
            name={isSelected ? 'radiobox-marked' : 'radiobox-blank'}
            color={isSelected ? 'primaryText' : 'textMuted'}
          />
        )}
      </Touchable>
    );
  }

  return (
    <FlashList
      data={rows}
      numColumns={columnCount}
      keyExtractor={row => `${row.type}:${row.text}`}
      getItemType={row => row.type}
      overrideItemLayout={(layout, row) => {
        layout.span = row.type === 'title' ? columnCount : 1;
      }}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
      renderItem={({ item }) => (
        <View style={styles.cell}>
          {item.type === 'title' ? (
            <Text role="heading" variant="section" style={styles.title}>
              {item.text}
            </Text>
          ) : (
            renderOption(item.text)
          )}
        </View>
      )}
    />
  );
}

const useStyles = createThemedStyles(colors => ({
  content: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
  cell: { padding: spacing.xs },
  title: { paddingTop: spacing.md },
  option: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: sizes.header,
    padding: spacing.sm,
    borderWidth: 1,
    borderColor: colors.surface,
    borderRadius: radius.card,
    backgroundColor: colors.surface,
  },
  selected: {
    borderColor: colors.primary,
    backgroundColor: colors.primarySubtle,
  },
  label: { flex: 1 },
  rowLabel: { paddingLeft: spacing.sm },
}));
