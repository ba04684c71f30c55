import { keepPreviousData, useQuery } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  getArticle,
  searchKnowledge,
} from '../database/catalog/knowledgeRepository';
import { listContacts } from '../database/catalog/referenceRepository';
import { catalogQueryKey } from './useCatalogStatus';

/** The matches of `text` for each Knowledge tab. Empty text matches everything. */
export function useKnowledgeSearch(text: string) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'knowledge', text],
    async queryFn() {
      const [{ articles, contactIds }, contacts] = await Promise.all([
        searchKnowledge(catalogDatabase, text),
        listContacts(catalogDatabase),
      ]);
      return {
        articles: articles.filter(({ kind }) => kind === 'article'),
        policies: articles.filter(({ kind }) => kind === 'policy'),
        contacts: contacts.filter(({ id }) => contactIds.includes(id)),
      };
    },
    placeholderData: keepPreviousData,
  });
}

export type KnowledgeResults = NonNullable<
  ReturnType<typeof useKnowledgeSearch>['data']
>;

/** `data` is null when the article was withdrawn. */
export function useArticle(id: string) {
  const { catalogDatabase } = useDependencies();
  return useQuery({
    queryKey: [...catalogQueryKey, 'article', id],
    queryFn: () => getArticle(catalogDatabase, id),
  });
}
