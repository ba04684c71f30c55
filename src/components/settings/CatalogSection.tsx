import { useTranslation } from 'react-i18next';

import { useShowToast } from '../../context/ToastContext';
import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { SyncProgressBar } from '../catalog/SyncProgressBar';
import { Button, ListCard, Section, ValueRow } from '../ui';

export function CatalogSection() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const status = useCatalogStatus().data;
  const { refresh, isRefreshing, progress } = useCatalogSync();

  async function refreshCatalog() {
    if (await refresh()) {
      showToast({ title: t('catalog.sync.current') });
    }
  }

  return (
    <Section title={t('settings.catalog.title')}>
      <ListCard>
        {status?.manufacturer.name ? (
          <ValueRow
            label={t('settings.catalog.manufacturer')}
            value={status.manufacturer.name}
          />
        ) : null}
        <ValueRow
          label={t('settings.catalog.version')}
          value={
            status
              ? String(status.version)
              : t('settings.catalog.notDownloaded')
          }
        />
        <ValueRow
          label={t('settings.catalog.lastRefresh')}
          value={
            status
              ? t('settings.catalog.lastRefreshTime', {
                  date: new Date(status.lastSyncAt),
                })
              : t('settings.catalog.never')
          }
        />
      </ListCard>
      {progress && <SyncProgressBar progress={progress} />}
      <Button
        variant="outlined"
        icon="refresh"
        label={t('settings.catalog.refresh')}
        isLoading={isRefreshing}
        onPress={refreshCatalog}
      />
    </Section>
  );
}
