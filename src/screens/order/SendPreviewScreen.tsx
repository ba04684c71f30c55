import { useTranslation } from 'react-i18next';

import { BackToPadMessage } from '../../components/order/BackToPadMessage';
import { OrderReview } from '../../components/order/OrderReview';
import { QueryView, Screen } from '../../components/ui';
import { isValidEmail } from '../../domain/email';
import { useOrderHeader } from '../../hooks/useOrderHeader';
import { usePad } from '../../hooks/useOrderPad';

export function SendPreviewScreen() {
  const { t } = useTranslation();
  const padQuery = usePad();
  const headerQuery = useOrderHeader();
  return (
    <Screen title={t('order.preview.title')}>
      <QueryView query={headerQuery}>
        {header => (
          <QueryView query={padQuery}>
            {lines =>
              lines.length > 0 && isValidEmail(header.recipientEmail) ? (
                <OrderReview header={header} lines={lines} />
              ) : (
                <BackToPadMessage
                  icon="email-outline"
                  title={t('order.preview.notReadyTitle')}
                  message={t('order.preview.notReadyMessage')}
                />
              )
            }
          </QueryView>
        )}
      </QueryView>
    </Screen>
  );
}
