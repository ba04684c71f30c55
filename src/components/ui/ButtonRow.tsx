import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing, useIsCompact } from '../../theme';

/** Equal-width controls side by side, stacked when the screen is compact. */
export function ButtonRow({ children }: { children: ReactNode }) {
  const isCompact = useIsCompact();
  return (
    <View style={isCompact ? styles.column : styles.row}>
      {Children.map(
        children,
        child =>
          child && <View style={!isCompact && styles.cell}>{child}</View>,
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignSelf: 'stretch', gap: spacing.md },
  column: { alignSelf: 'stretch', gap: spacing.sm },
  cell: { flex: 1 },
});
