import { useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  listHeaderEntries,
  saveHeaderField,
} from '../database/user/padHeaderRepository';
import { type HeaderField, resolveHeader } from '../domain/order';
import { storeQueryData } from './storeQueryData';
import { type AutosavedText, useAutosavedText } from './useAutosavedText';
import { useSettings } from './useSettings';

export const headerQueryKey = ['padHeader'];

export function useOrderHeader() {
  const { userDatabase } = useDependencies();
  const { shopName, accountNumber, defaultRecipient } = useSettings();
  return useQuery({
    queryKey: headerQueryKey,
    queryFn: () => listHeaderEntries(userDatabase),
    select: entries =>
      resolveHeader(entries, {
        shopName,
        accountNumber,
        recipientEmail: defaultRecipient,
      }),
  });
}

export type OrderHeaderFields = Record<HeaderField, AutosavedText>;

export function useOrderHeaderFields(): OrderHeaderFields {
  return {
    shopName: useHeaderField('shopName'),
    accountNumber: useHeaderField('accountNumber'),
    poReference: useHeaderField('poReference'),
    recipientEmail: useHeaderField('recipientEmail'),
  };
}

function useHeaderField(field: HeaderField): AutosavedText {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  const header = useOrderHeader().data;
  return useAutosavedText(header?.[field] ?? '', async value => {
    try {
      const entries = await saveHeaderField(userDatabase, field, value);
      await storeQueryData(queryClient, headerQueryKey, entries);
      return true;
    } catch {
      return false;
    }
  });
}
