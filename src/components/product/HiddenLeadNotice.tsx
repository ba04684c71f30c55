import { useTranslation } from 'react-i18next';

import { InlineNotice } from '../ui';

/** Says how many products the lead-free setting hid; renders nothing for 0. */
export function HiddenLeadNotice({ count }: { count: number }) {
  const { t } = useTranslation();
  if (count === 0) {
    return null;
  }
  return (
    <InlineNotice
      tone="success"
      icon="leaf"
      text={t('catalog.lead.hidden', { count })}
    />
  );
}
