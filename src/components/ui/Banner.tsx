import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';
import { useAnnouncement } from './useAnnouncement';

interface BannerProps {
  tone: Tone;
  title?: string;
  message?: string;
  icon?: IconName;
  /** Actions under the message. */
  children?: ReactNode;
}

export function Banner({ tone, title, message, icon, children }: BannerProps) {
  const { colors } = useTheme();
  const { foreground, background, icon: toneIcon } = tones[tone];
  useAnnouncement(title ?? message);
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <View style={styles.summary}>
        <Icon name={icon ?? toneIcon} color={foreground} />
        <View style={styles.body}>
          {title ? (
            <Text variant="bodyStrong" color={foreground}>
              {title}
            </Text>
          ) : null}
          {message ? <Text color={foreground}>{message}</Text> : null}
        </View>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { gap: spacing.md, padding: spacing.md, borderRadius: radius.card },
  summary: { flexDirection: 'row', gap: spacing.sm },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
});
