import { useIsFocused } from '@react-navigation/native';
import { LinearGradient } from 'expo-linear-gradient';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { gradients, radius, spacing } from '../../theme';
import { IconCircle, Text, Touchable } from '../ui';

/** Loads nothing until it is tapped, and stops when its screen loses focus. */
export function ArticleVideo({ url }: { url: string }) {
  const { t } = useTranslation();
  const { VideoPlayer } = useDependencies();
  const isFocused = useIsFocused();
  const [isOpen, setIsOpen] = useState(false);
  if (isOpen && !isFocused) {
    setIsOpen(false);
  }

  if (isOpen) {
    return (
      <View style={styles.frame}>
        <VideoPlayer url={url} />
      </View>
    );
  }
  return (
    <Touchable
      label={t('knowledge.video.play')}
      onPress={() => setIsOpen(true)}
      style={styles.frame}
    >
      <LinearGradient colors={gradients.ink} style={styles.poster}>
        <IconCircle name="play" size={56} />
        <Text variant="subtitle" color="onPrimary">
          {t('knowledge.video.play')}
        </Text>
        <Text variant="caption" color="onInkMuted">
          {t('knowledge.video.hint')}
        </Text>
      </LinearGradient>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  frame: {
    aspectRatio: 16 / 10,
    borderRadius: radius.card,
    overflow: 'hidden',
  },
  poster: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xs,
  },
});
