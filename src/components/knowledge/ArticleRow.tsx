import { Image } from 'expo-image';
import { StyleSheet, View } from 'react-native';

import { useDependencies } from '../../context/DependenciesContext';
import type { ArticleSummary } from '../../database/catalog/knowledgeRepository';
import {
  createThemedStyles,
  radius,
  sizes,
  spacing,
  useIsCompact,
  useIsSingleColumn,
} from '../../theme';
import { Icon, Text, Touchable } from '../ui';

interface ArticleRowProps {
  article: ArticleSummary;
  onPress: () => void;
}

export function ArticleRow({ article, onPress }: ArticleRowProps) {
  const styles = useStyles();
  const isCompact = useIsCompact();
  const isSingleColumn = useIsSingleColumn();
  const { catalogApi } = useDependencies();
  const { title, excerpt, kind, imageUrl } = article;
  return (
    <Touchable label={title} onPress={onPress} style={styles.row}>
      {!isSingleColumn && (
        <View style={[styles.cover, Boolean(imageUrl) && styles.wideCover]}>
          <Icon
            name={
              kind === 'policy'
                ? 'shield-check-outline'
                : 'book-open-page-variant-outline'
            }
            color="primaryText"
          />
          {imageUrl && (
            <Image
              source={catalogApi.resolveImageUrl(imageUrl)}
              recyclingKey={imageUrl}
              style={StyleSheet.absoluteFill}
            />
          )}
        </View>
      )}
      <View style={styles.text}>
        <Text variant="bodyStrong">{title}</Text>
        <Text variant="caption" color="textMuted" numberOfLines={2}>
          {excerpt}
        </Text>
      </View>
      {!isCompact && <Icon name="chevron-right" color="textMuted" />}
    </Touchable>
  );
}

const useStyles = createThemedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: spacing.md,
  },
  cover: {
    width: sizes.thumbnail,
    height: sizes.thumbnail,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.control,
    backgroundColor: colors.primarySubtle,
    overflow: 'hidden',
  },
  wideCover: { width: sizes.thumbnail * 1.6 },
  text: { flex: 1, gap: spacing.xxs },
}));
