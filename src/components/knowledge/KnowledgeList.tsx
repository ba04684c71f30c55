import { useNavigation } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { ArticleSummary } from '../../database/catalog/knowledgeRepository';
import type { Contact } from '../../domain/catalog';
import { useCatalogRefreshControl } from '../../hooks/useCatalogSync';
import { spacing } from '../../theme';
import { Divider } from '../ui';
import { ArticleRow } from './ArticleRow';
import { ContactRow } from './ContactRow';

interface KnowledgeListProps {
  items: (ArticleSummary | Contact)[];
  emptyState: ReactElement;
}

export function KnowledgeList({ items, emptyState }: KnowledgeListProps) {
  const navigation = useNavigation();
  const refreshControl = useCatalogRefreshControl();
  return (
    <FlashList
      data={items}
      keyExtractor={item => item.id}
      renderItem={({ item }) =>
        'title' in item ? (
          <ArticleRow
            article={item}
            onPress={() =>
              navigation.navigate('Article', { articleId: item.id })
            }
          />
        ) : (
          <ContactRow contact={item} />
        )
      }
      ItemSeparatorComponent={Divider}
      ListEmptyComponent={emptyState}
      refreshControl={refreshControl}
      maintainVisibleContentPosition={{ disabled: true }}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      contentContainerStyle={styles.content}
    />
  );
}

const styles = StyleSheet.create({
  content: { paddingHorizontal: spacing.lg, paddingBottom: spacing.lg },
});
