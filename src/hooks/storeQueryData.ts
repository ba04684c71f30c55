import type { QueryClient, QueryKey } from '@tanstack/react-query';

/** Caches `data` that a write returned. A read that started earlier is dropped. */
export async function storeQueryData(
  queryClient: QueryClient,
  queryKey: QueryKey,
  data: unknown,
): Promise<void> {
  await queryClient.cancelQueries({ queryKey });
  queryClient.setQueryData(queryKey, data);
}
