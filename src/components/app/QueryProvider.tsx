import {
  MutationCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import {
  createSaveFailureToast,
  useShowToast,
} from '../../context/ToastContext';

/** A failed mutation shows "Couldn't save" unless its meta has `isErrorHandled`. */
export function QueryProvider({ children }: { children: ReactNode }) {
  const { i18n } = useTranslation();
  const showToast = useShowToast();
  const [queryClient] = useState(
    () =>
      new QueryClient({
        defaultOptions: {
          queries: { networkMode: 'always', retry: false, staleTime: Infinity },
          mutations: { networkMode: 'always' },
        },
        mutationCache: new MutationCache({
          onError(_error, _variables, _result, mutation) {
            if (!mutation.meta?.isErrorHandled) {
              showToast(createSaveFailureToast(i18n.t));
            }
          },
        }),
      }),
  );
  return (
    <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
  );
}
