import { StyleSheet, View } from 'react-native';

import { sizes, spacing, useIsSingleColumn } from '../../theme';
import { Text } from './Text';

/** A label and its value, as a row of a ListCard. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  const isSingleColumn = useIsSingleColumn();
  return (
    <View accessible style={isSingleColumn ? styles.column : styles.row}>
      <Text color="textMuted" style={!isSingleColumn && styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={!isSingleColumn && styles.value}>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    minHeight: sizes.touchTarget,
    paddingVertical: spacing.sm,
  },
  column: { paddingVertical: spacing.sm },
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
