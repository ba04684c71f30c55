import { StyleSheet, View } from 'react-native';

import { InlineNotice } from './InlineNotice';
import { Text } from './Text';

export interface FieldMessageProps {
  hint?: string;
  /** Replaces `hint`. Its icon tells an error from a focused field, which is red too. */
  error?: string;
}

export function FieldMessage({ hint, error }: FieldMessageProps) {
  return (
    <View aria-live="polite" style={styles.message}>
      {error ? (
        <InlineNotice tone="error" text={error} />
      ) : (
        <Text variant="caption" color="textMuted">
          {hint}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({ message: { flexShrink: 1 } });
