import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsCompact } from '../../theme';

/**
 * Buttons side by side. They have equal widths unless a label needs more, and
 * stack when their labels do not fit in one row.
 */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isCompact = useIsCompact();
  return (
    <View style={styles.row}>
      {Children.map(
        children,
        child =>
          child && (
            <View style={[styles.cell, !isCompact && styles.halfCell]}>
              <View style={styles.button}>{child}</View>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignSelf: 'stretch',
    gap: spacing.sm,
  },
  cell: { flexGrow: 1, maxWidth: '100%' },
  halfCell: { minWidth: '48%' },
  // Short labels start from the same width, so they grow to the same width.
  button: { minWidth: 2 * sizes.button },
});
