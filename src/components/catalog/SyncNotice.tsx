import { useTranslation } from 'react-i18next';

import { useCatalogSync } from '../../hooks/useCatalogSync';
import { InlineNotice } from '../ui';

/** Says that the results come from a cache that the latest sync did not refresh. */
export function SyncNotice() {
  const { t } = useTranslation();
  if (!useCatalogSync().failure) {
    return null;
  }
  return (
    <InlineNotice
      tone="warning"
      icon="cloud-off-outline"
      text={t('catalog.sync.savedCopy')}
    />
  );
}
