import { StyleSheet, View } from 'react-native';

import { sizes, spacing } from '../../theme';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { tones, type Tone } from './tones';

interface InlineNoticeProps {
  tone: Tone;
  text: string;
  /** Defaults to the icon of `tone`. */
  icon?: IconName;
}

/** One line of status, where a Banner would be too heavy. */
export function InlineNotice({ tone, text, icon }: InlineNoticeProps) {
  const { foreground, icon: toneIcon } = tones[tone];
  return (
    <View style={styles.notice}>
      <Icon name={icon ?? toneIcon} size={sizes.iconSmall} color={foreground} />
      <Text variant="caption" color={foreground} style={styles.text}>
        {text}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  text: { flexShrink: 1 },
});
