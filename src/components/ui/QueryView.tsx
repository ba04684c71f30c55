import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';

import { SkeletonList } from './Skeleton';
import { StateView } from './StateView';

interface QueryViewProps<Data> {
  query: Pick<UseQueryResult<Data>, 'data' | 'isError'> & {
    refetch: () => unknown;
  };
  skeleton?: ReactNode;
  children: (data: Data) => ReactNode;
}

/** Picks the loading, error or loaded state of a read from the phone's storage. */
export function QueryView<Data>({
  query,
  skeleton = <SkeletonList />,
  children,
}: QueryViewProps<Data>) {
  const { t } = useTranslation();
  if (query.isError) {
    return (
      <StateView
        icon="database-alert-outline"
        title={t('common.loadFailed.title')}
        message={t('common.loadFailed.message')}
      >
        <Button
          icon="refresh"
          label={t('common.retry')}
          onPress={() => query.refetch()}
        />
      </StateView>
    );
  }
  return query.data === undefined ? skeleton : children(query.data);
}
