import { useTranslation } from 'react-i18next';

import type { Order } from '../../domain/order';
import { buildOrderEmail } from '../../domain/orderEmail';
import { ActionBar, Button, ScrollBody, Text } from '../ui';
import { EmailCard } from './EmailCard';
import { OrderCheckBanners } from './OrderCheckBanners';
import { useOrderFormatter } from './useOrderFormatter';
import { useOrderSender } from './useOrderSender';

/** The checks, the email and the button that opens the composer. */
export function OrderReview({
  header,
  lines,
}: Pick<Order, 'header' | 'lines'>) {
  const { t } = useTranslation();
  const { isSending, sendOrder } = useOrderSender({ header, lines });
  const { formatTotals } = useOrderFormatter();
  const sentAt = new Date().toISOString();
  return (
    <>
      <ScrollBody>
        <Text role="heading" variant="heading" isTabular>
          {formatTotals(lines)}
        </Text>
        <OrderCheckBanners items={lines} />
        <EmailCard email={buildOrderEmail({ header, lines, sentAt })} />
        <Text variant="caption" color="textMuted" isCentered>
          {t('order.preview.hint')}
        </Text>
      </ScrollBody>
      <ActionBar>
        <Button
          icon="email-fast-outline"
          label={t('order.preview.openMail')}
          isLoading={isSending}
          onPress={sendOrder}
        />
      </ActionBar>
    </>
  );
}
