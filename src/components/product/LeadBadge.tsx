import { useTranslation } from 'react-i18next';

import { Badge } from '../ui';

export function LeadBadge() {
  const { t } = useTranslation();
  return (
    <Badge
      tone="warning"
      icon="alert-outline"
      label={t('catalog.lead.badge')}
    />
  );
}
