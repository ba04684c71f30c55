import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { radius, spacing, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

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
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: colors[background] }]}
    >
      <Icon name={icon ?? toneIcon} color={foreground} />
      <View style={styles.body}>
        {title ? (
          <Text variant="bodyStrong" color={foreground}>
            {title}
          </Text>
        ) : null}
        {message ? <Text color={foreground}>{message}</Text> : null}
        {children && <View style={styles.actions}>{children}</View>}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    gap: spacing.sm,
    padding: spacing.md,
    borderRadius: radius.card,
  },
  body: { flex: 1, justifyContent: 'center', gap: spacing.xxs },
  actions: { alignItems: 'flex-start' },
});
