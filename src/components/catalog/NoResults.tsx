import { useTranslation } from 'react-i18next';

import type { ProductSearch } from '../../domain/searchQuery';
import { Button, StateMessage } from '../ui';

interface NoResultsProps {
  search: ProductSearch;
  onClearText: () => void;
  onClearFilters: () => void;
}

export function NoResults({
  search,
  onClearText,
  onClearFilters,
}: NoResultsProps) {
  const { t } = useTranslation();
  const hasFilters = Object.values(search.filters).some(Boolean);
  if (!hasFilters && search.text === '') {
    return (
      <StateMessage
        icon="package-variant"
        title={t('catalog.empty.title')}
        message={t('catalog.empty.message')}
      />
    );
  }
  return (
    <StateMessage
      icon="magnify"
      title={t('catalog.noResults.title')}
      message={t(`catalog.noResults.${hasFilters ? 'filterHint' : 'textHint'}`)}
    >
      <Button
        variant="outlined"
        label={t(
          hasFilters ? 'catalog.filters.clear' : 'catalog.noResults.showAll',
        )}
        onPress={hasFilters ? onClearFilters : onClearText}
      />
    </StateMessage>
  );
}
