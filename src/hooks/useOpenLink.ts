import { setStringAsync } from 'expo-clipboard';
import { canOpenURL, openURL } from 'expo-linking';
import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../context/ToastContext';
import { getLinkScheme } from '../domain/links';

/**
 * Returns a function that opens an https, mailto or tel `url`. When the device
 * cannot, it says so and offers to copy `address`.
 */
export function useOpenLink() {
  const { t } = useTranslation();
  const showToast = useShowToast();
  return useCallback(
    async (url: string, address = url) => {
      const scheme = getLinkScheme(url);
      if (!scheme) {
        showToast({ tone: 'warning', title: t('knowledge.link.refused') });
        return;
      }
      try {
        // canOpenURL cannot come first: it is false for a scheme that Android's manifest omits.
        await openURL(url);
      } catch {
        // iOS also rejects when the user cancels its call prompt.
        if (scheme === 'tel' && (await canOpenURL(url).catch(() => false))) {
          return;
        }
        showToast({
          tone: 'warning',
          title: t(`knowledge.link.unavailable.${scheme}`),
          message: address,
          action: {
            label: t('knowledge.link.copy'),
            onPress: () => void setStringAsync(address),
          },
        });
      }
    },
    [showToast, t],
  );
}
