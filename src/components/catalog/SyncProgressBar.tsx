import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SyncProgress } from '../../services/CatalogSync';
import { spacing } from '../../theme';
import { ProgressBar, Text } from '../ui';

/** The part of the bar that the download fills; saving fills the rest. */
const DOWNLOAD_SHARE = 0.8;

export function SyncProgressBar({
  progress,
}: {
  progress: SyncProgress | null;
}) {
  const { t } = useTranslation();
  const { phase, fraction } = progress ?? { phase: 'downloading', fraction: 0 };
  const label = t(`catalog.sync.phase.${phase}`);
  return (
    <View style={styles.container}>
      <ProgressBar
        label={label}
        fraction={
          phase === 'downloading'
            ? DOWNLOAD_SHARE * fraction
            : DOWNLOAD_SHARE + (1 - DOWNLOAD_SHARE) * fraction
        }
      />
      <Text variant="caption" color="textMuted" isCentered>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({ container: { gap: spacing.sm } });
