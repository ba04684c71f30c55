import { setStringAsync } from 'expo-clipboard';
import { openURL } from 'expo-linking';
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
        // canOpenURL is false for every scheme that the manifest does not declare.
        await openURL(url);
      } catch {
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
