import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Text } from './Text';

/** A label and its value, as a row of a ListCard. */
export function ValueRow({ label, value }: { label: string; value: string }) {
  return (
    <View accessible style={styles.row}>
      <Text color="textMuted" style={styles.label}>
        {label}
      </Text>
      <Text variant="bodyStrong" style={styles.value}>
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
  label: { maxWidth: '55%' },
  value: { flex: 1, textAlign: 'right' },
});
