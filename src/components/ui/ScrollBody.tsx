import { StyleSheet, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

import { sizes, spacing } from '../../theme';

/** A screen's scrolling content. It keeps the focused field above the keyboard. */
export function ScrollBody({
  contentContainerStyle,
  ...props
}: ScrollViewProps) {
  return (
    <KeyboardAwareScrollView
      bottomOffset={sizes.field}
      keyboardShouldPersistTaps="handled"
      {...props}
      contentContainerStyle={[styles.content, contentContainerStyle]}
    />
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, padding: spacing.lg, gap: spacing.lg },
});
