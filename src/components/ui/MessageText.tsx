import { StyleSheet, View } from 'react-native';

import { spacing } from '../../theme';
import { Text } from './Text';

interface MessageTextProps {
  title: string;
  message?: string;
}

/** The centred title and explanation of a dialog or a state. */
export function MessageText({ title, message }: MessageTextProps) {
  return (
    <View style={styles.text}>
      <Text role="heading" variant="heading" isCentered>
        {title}
      </Text>
      {message ? (
        <Text color="textMuted" isCentered>
          {message}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  text: { alignSelf: 'stretch', gap: spacing.sm },
});
