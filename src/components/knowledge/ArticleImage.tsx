import { Image } from 'expo-image';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import { createThemedStyles, radius, spacing } from '../../theme';
import { IconCircle, Text, Touchable } from '../ui';

interface ArticleImageProps {
  url: string;
  description?: string;
}

export function ArticleImage({ url, description }: ArticleImageProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { catalogApi } = useDependencies();
  const [aspectRatio, setAspectRatio] = useState(16 / 9);
  const [hasFailed, setHasFailed] = useState(false);
  const label = description || t('knowledge.image.label');

  if (hasFailed) {
    return (
      <Touchable
        label={`${label}. ${t('knowledge.image.failed')}`}
        onPress={() => setHasFailed(false)}
        style={[styles.frame, styles.failed]}
      >
        <IconCircle name="image-off-outline" tone="neutral" />
        <Text variant="captionStrong" isCentered>
          {label}
        </Text>
        <Text variant="caption" color="textMuted" isCentered>
          {t('knowledge.image.failed')}
        </Text>
      </Touchable>
    );
  }
  return (
    <View accessible role="img" aria-label={label} style={styles.frame}>
      <Image
        source={catalogApi.resolveImageUrl(url)}
        onLoad={({ source }) => setAspectRatio(source.width / source.height)}
        onError={() => setHasFailed(true)}
        style={{ aspectRatio }}
      />
    </View>
  );
}

const useStyles = createThemedStyles(colors => ({
  frame: {
    borderRadius: radius.card,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  failed: { alignItems: 'center', gap: spacing.xs, padding: spacing.xl },
}));
