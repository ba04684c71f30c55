import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { ArticleBody } from '../../components/knowledge/ArticleBody';
import {
  Badge,
  Button,
  QueryView,
  Screen,
  ScrollBody,
  StateView,
  Text,
} from '../../components/ui';
import type { Article } from '../../domain/catalog';
import { useArticle } from '../../hooks/useKnowledge';
import type { ScreenProps } from '../../navigation/routes';
import { spacing } from '../../theme';

export function ArticleScreen({ route, navigation }: ScreenProps<'Article'>) {
  const { t } = useTranslation();
  const query = useArticle(route.params.articleId);
  return (
    <Screen title={t(`knowledge.kind.${query.data?.kind ?? 'article'}`)}>
      <QueryView query={query}>
        {article =>
          article ? (
            <ScrollBody>
              <ArticleContent article={article} />
            </ScrollBody>
          ) : (
            <StateView
              icon="book-remove-outline"
              title={t('knowledge.withdrawn.title')}
              message={t('knowledge.withdrawn.message')}
            >
              <Button
                variant="outlined"
                label={t('common.goBack')}
                onPress={navigation.goBack}
              />
            </StateView>
          )
        }
      </QueryView>
    </Screen>
  );
}

function ArticleContent({ article }: { article: Article }) {
  const { t } = useTranslation();
  return (
    <>
      <View style={styles.heading}>
        <Text role="heading" variant="display">
          {article.title}
        </Text>
        <Text variant="caption" color="textMuted">
          {t('knowledge.updated', { date: new Date(article.updatedAt) })}
        </Text>
      </View>
      <ArticleBody html={article.bodyRich} />
      <View style={styles.tags}>
        {article.tags.map(tag => (
          <Badge key={tag} label={tag} />
        ))}
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  heading: { gap: spacing.sm, paddingTop: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
