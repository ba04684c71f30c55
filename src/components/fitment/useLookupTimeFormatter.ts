import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

const MINUTE_MS = 60_000;
const HOUR_MS = 60 * MINUTE_MS;

/** Returns a function that formats a timestamp as `10 min ago`, `Yesterday` or a date. */
export function useLookupTimeFormatter() {
  const { t, i18n } = useTranslation();
  const [now, setNow] = useState(() => new Date());

  useEffect(() => {
    const timer = setInterval(() => setNow(new Date()), MINUTE_MS);
    return () => clearInterval(timer);
  }, []);

  return function formatLookupTime(timestamp: string): string {
    const time = new Date(timestamp);
    const elapsedMs = now.getTime() - time.getTime();
    const yesterday = new Date(now);
    yesterday.setDate(now.getDate() - 1);
    if (elapsedMs < MINUTE_MS) {
      return t('fitment.time.now');
    }
    if (elapsedMs < HOUR_MS) {
      const count = Math.floor(elapsedMs / MINUTE_MS);
      return t('fitment.time.minutes', { count });
    }
    if (time.toDateString() === now.toDateString()) {
      const count = Math.floor(elapsedMs / HOUR_MS);
      return t('fitment.time.hours', { count });
    }
    if (time.toDateString() === yesterday.toDateString()) {
      return t('fitment.time.yesterday');
    }
    return time.toLocaleDateString(i18n.language, {
      year: time.getFullYear() === now.getFullYear() ? undefined : 'numeric',
      month: 'short',
      day: 'numeric',
    });
  };
}
