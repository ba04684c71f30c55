import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useArticleTitles } from '../../hooks/useCatalogRecords';
import { ListCard, ListRow, Section } from '../ui';

export function LinkedArticles({ articleIds }: { articleIds: string[] }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const articles = useArticleTitles(articleIds).data ?? [];
  if (articles.length === 0) {
    return null;
  }
  return (
    <Section title={t('catalog.detail.articles')}>
      <ListCard>
        {articles.map(({ id, title }) => (
          <ListRow
            key={id}
            icon="book-open-page-variant-outline"
            title={title}
            onPress={() => navigation.navigate('Article', { articleId: id })}
          />
        ))}
      </ListCard>
    </Section>
  );
}
