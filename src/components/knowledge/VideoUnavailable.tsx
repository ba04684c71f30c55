import { useTranslation } from 'react-i18next';

import { Banner, Button } from '../ui';

export function VideoUnavailable({ onRetry }: { onRetry: () => void }) {
  const { t } = useTranslation();
  return (
    <Banner
      tone="warning"
      icon="wifi-off"
      title={t('knowledge.video.failedTitle')}
      message={t('knowledge.video.failedMessage')}
    >
      <Button variant="text" label={t('common.retry')} onPress={onRetry} />
    </Banner>
  );
}
