import { StyleSheet, View } from 'react-native';

import { radius, useTheme } from '../../theme';
import { Icon, type IconName } from './Icon';
import { tones, type Tone } from './tones';

interface IconCircleProps {
  /** Defaults to the icon of `tone`. */
  name?: IconName;
  tone?: Tone;
  size?: number;
}

export function IconCircle({
  name,
  tone = 'brand',
  size = 40,
}: IconCircleProps) {
  const { colors } = useTheme();
  const { foreground, background, icon } = tones[tone];
  return (
    <View
      style={[
        styles.circle,
        { width: size, height: size, backgroundColor: colors[background] },
      ]}
    >
      <Icon name={name ?? icon} size={size * 0.55} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  circle: {
    borderRadius: radius.pill,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
