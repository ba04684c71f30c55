import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/order';
import { ListCard, ValueRow } from '../ui';
import { useOrderFormatter } from './useOrderFormatter';

const optionalFields = ['shopName', 'accountNumber', 'poReference'] as const;

/** When an order went out, to whom, and its header fields that are not empty. */
export function OrderFacts({ order: { header, sentAt } }: { order: Order }) {
  const { t } = useTranslation();
  const { formatDateTime } = useOrderFormatter();
  return (
    <ListCard>
      <ValueRow
        label={t('order.detail.sentAt')}
        value={formatDateTime(sentAt)}
      />
      <ValueRow
        label={t('order.preview.recipient')}
        value={header.recipientEmail}
      />
      {optionalFields
        .filter(field => header[field] !== '')
        .map(field => (
          <ValueRow
            key={field}
            label={t(`order.header.${field}`)}
            value={header[field]}
          />
        ))}
    </ListCard>
  );
}
