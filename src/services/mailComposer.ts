import {
  composeAsync,
  isAvailableAsync,
  MailComposerStatus,
} from 'expo-mail-composer';
import { Platform } from 'react-native';

import type { OrderEmail } from '../domain/orderEmail';
import { writeCacheFile } from './cacheFile';

/**
 * `unknown`: the composer opened and only the user knows the result.
 * `unavailable`: the device has no mail account or no mail app.
 */
export type MailOutcome = 'sent' | 'cancelled' | 'unknown' | 'unavailable';

export interface MailComposer {
  /** Resolves when the composer closes. A rejection means nothing was sent. */
  compose(email: OrderEmail): Promise<MailOutcome>;
}

const IOS_OUTCOMES: Record<MailComposerStatus, MailOutcome> = {
  [MailComposerStatus.SENT]: 'sent',
  [MailComposerStatus.CANCELLED]: 'cancelled',
  [MailComposerStatus.SAVED]: 'cancelled',
  [MailComposerStatus.UNDETERMINED]: 'unknown',
};

export function createDeviceMailComposer(): MailComposer {
  return {
    async compose({ recipient, subject, body, attachment }) {
      if (!(await isAvailableAsync())) {
        return 'unavailable';
      }
      const result = composeAsync({
        recipients: [recipient],
        subject,
        body,
        attachments: [writeCacheFile(attachment)],
      });
      if (Platform.OS === 'android') {
        // Android reports `sent` even after a cancel, and rejects only when
        // it could not start a mail app.
        return result.then(
          () => 'unknown',
          () => 'unavailable',
        );
      }
      return IOS_OUTCOMES[(await result).status];
    },
  };
}
