import { useTranslation } from 'react-i18next';

import { useCatalogSync } from '../../hooks/useCatalogSync';
import type { KnowledgeResults } from '../../hooks/useKnowledge';
import { Button, StateMessage } from '../ui';

interface KnowledgeEmptyStateProps {
  tab: keyof KnowledgeResults;
  searchText: string;
  onClearSearch: () => void;
}

export function KnowledgeEmptyState({
  tab,
  searchText,
  onClearSearch,
}: KnowledgeEmptyStateProps) {
  const { t } = useTranslation();
  const { refresh, isRefreshing } = useCatalogSync();
  if (searchText) {
    return (
      <StateMessage
        icon="text-search"
        title={t(`knowledge.noMatch.${tab}`, { text: searchText })}
        message={t('knowledge.noMatch.message')}
      >
        <Button
          variant="outlined"
          label={t('common.clearSearch')}
          onPress={onClearSearch}
        />
      </StateMessage>
    );
  }
  return (
    <StateMessage
      icon="book-open-page-variant-outline"
      title={t(`knowledge.empty.${tab}`)}
      message={t('knowledge.empty.message')}
    >
      <Button
        variant="outlined"
        icon="refresh"
        label={t('settings.catalog.refresh')}
        isLoading={isRefreshing}
        onPress={refresh}
      />
    </StateMessage>
  );
}
