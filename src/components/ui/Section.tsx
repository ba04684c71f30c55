import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface SectionProps {
  title: string;
  /** Shown directly under the title. */
  description?: string;
  /** Shown at the end of the title row, such as a count or a text button. */
  accessory?: ReactNode;
  children?: ReactNode;
}

export function Section({
  title,
  description,
  accessory,
  children,
}: SectionProps) {
  return (
    <View style={styles.section}>
      <View style={styles.titleRow}>
        <View style={styles.title}>
          <Text role="heading" variant="section">
            {title}
          </Text>
          {description ? (
            <Text variant="caption" color="textMuted">
              {description}
            </Text>
          ) : null}
        </View>
        {accessory}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  section: { gap: spacing.md },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: { flex: 1, gap: spacing.xs },
});
