import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { maxFontScale, sizes } from '../../theme';
import { Badge, Touchable } from '../ui';

const appearances = {
  current: { tone: 'success', icon: 'check-circle' },
  checking: { tone: 'neutral', icon: 'sync' },
  updating: { tone: 'neutral', icon: 'cloud-download-outline' },
  failed: { tone: 'warning', icon: 'cloud-off-outline' },
} as const;

/** Shows the result of the latest sync. A tap syncs again. */
export function CatalogStatusBadge() {
  const { t } = useTranslation();
  const hasCatalog = Boolean(useCatalogStatus().data);
  const { isRefreshing, progress, failure, refresh } = useCatalogSync();

  function getState(): keyof typeof appearances {
    if (isRefreshing) {
      return progress ? 'updating' : 'checking';
    }
    if (failure) {
      return 'failed';
    }
    return hasCatalog ? 'current' : 'checking';
  }

  const state = getState();
  const label = t(`catalog.sync.${state}`);
  return (
    <Touchable
      label={label}
      accessibilityHint={t('catalog.sync.badgeHint')}
      onPress={refresh}
      style={styles.button}
    >
      <Badge
        label={label}
        maxFontSizeMultiplier={maxFontScale.bar}
        {...appearances[state]}
      />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexShrink: 1,
    justifyContent: 'center',
    minHeight: sizes.touchTarget,
  },
});
