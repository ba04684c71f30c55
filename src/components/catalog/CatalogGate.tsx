import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { useCatalogStatus } from '../../hooks/useCatalogStatus';
import { useCatalogSync } from '../../hooks/useCatalogSync';
import { Button, QueryView, StateView } from '../ui';
import { SyncProgressBar } from './SyncProgressBar';

interface CatalogGateProps {
  skeleton?: ReactNode;
  children: ReactNode;
}

/** Renders `children` once a catalog exists, and the first download until then. */
export function CatalogGate({ skeleton, children }: CatalogGateProps) {
  const statusQuery = useCatalogStatus();
  return (
    <QueryView query={statusQuery} skeleton={skeleton}>
      {status => (status ? children : <FirstDownloadState />)}
    </QueryView>
  );
}

function FirstDownloadState() {
  const { t } = useTranslation();
  const { isRefreshing, progress, failure, refresh } = useCatalogSync();
  return failure && !isRefreshing ? (
    <StateView
      icon="cloud-off-outline"
      title={t('catalog.sync.missing.title')}
      message={t(`catalog.sync.missing.${failure}`)}
    >
      <Button
        icon="download"
        label={t('catalog.sync.missing.action')}
        onPress={refresh}
      />
    </StateView>
  ) : (
    <StateView
      icon="cloud-download-outline"
      title={t('catalog.sync.first.title')}
      message={t('catalog.sync.first.message')}
    >
      <SyncProgressBar progress={progress} />
    </StateView>
  );
}
