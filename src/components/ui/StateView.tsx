import { StyleSheet } from 'react-native';

import { ScrollBody } from './ScrollBody';
import { StateMessage, type StateMessageProps } from './StateMessage';

/** A StateMessage centred in the height that a screen has left. */
export function StateView(props: StateMessageProps) {
  return (
    <ScrollBody contentContainerStyle={styles.content}>
      <StateMessage {...props} />
    </ScrollBody>
  );
}

const styles = StyleSheet.create({
  content: { justifyContent: 'center', paddingTop: 0 },
});
