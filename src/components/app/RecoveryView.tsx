import { StatusBar } from 'expo-status-bar';
import { ScrollView } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';

import { createThemedStyles, spacing } from '../../theme';
import { Button, StateMessage, type IconName } from '../ui';

interface RecoveryViewProps {
  icon: IconName;
  title: string;
  message: string;
  actionLabel: string;
  onAction: () => void;
}

/** Replaces the whole app after a failure that no screen can handle. */
export function RecoveryView({
  actionLabel,
  onAction,
  ...messageProps
}: RecoveryViewProps) {
  const styles = useStyles();
  return (
    <SafeAreaView style={styles.screen}>
      <StatusBar style="auto" />
      <ScrollView contentContainerStyle={styles.content}>
        <StateMessage {...messageProps}>
          <Button icon="refresh" label={actionLabel} onPress={onAction} />
        </StateMessage>
      </ScrollView>
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles(colors => ({
  screen: { flex: 1, backgroundColor: colors.background },
  content: { flexGrow: 1, justifyContent: 'center', padding: spacing.lg },
}));
