import { LinearGradient } from 'expo-linear-gradient';
import type { ComponentType } from 'react';
import { View } from 'react-native';

import {
  createThemedStyles,
  gradients,
  maxFontScale,
  radius,
  sizes,
  spacing,
  useTheme,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';

const CARD_HEIGHT = 132;
const ARTWORK_SIZE = 184;
const arrowSize = sizes.icon + spacing.md;

interface EntryCardProps {
  title: string;
  subtitle: string;
  gradient: keyof typeof gradients;
  Artwork: ComponentType<{ size: number; color: string }>;
  onPress: () => void;
}

/** One of the home screen's two ways to find a vehicle. */
export function EntryCard({
  title,
  subtitle,
  gradient,
  Artwork,
  onPress,
}: EntryCardProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <Touchable label={title} accessibilityHint={subtitle} onPress={onPress}>
      <LinearGradient colors={gradients[gradient]} style={styles.card}>
        <View style={styles.artwork}>
          <Artwork size={ARTWORK_SIZE} color={colors.onPrimaryFaint} />
        </View>
        <View style={styles.arrow}>
          <Icon name="arrow-top-right" color="primary" />
        </View>
        <Text
          variant="display"
          color="onPrimary"
          maxFontSizeMultiplier={maxFontScale.bar}
          style={styles.title}
        >
          {title}
        </Text>
        <Text color="onPrimary">{subtitle}</Text>
      </LinearGradient>
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  card: {
    justifyContent: 'flex-end',
    gap: spacing.xs,
    minHeight: CARD_HEIGHT,
    padding: spacing.lg,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  artwork: {
    position: 'absolute',
    top: spacing.sm,
    right: -spacing.xl,
    opacity: 0.7,
  },
  arrow: {
    position: 'absolute',
    top: spacing.md,
    right: spacing.md,
    width: arrowSize,
    height: arrowSize,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.onPrimary,
  },
  title: { maxWidth: '75%' },
}));
