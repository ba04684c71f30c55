import { useMutation, useQuery, useQueryClient } from '@tanstack/react-query';

import { useDependencies } from '../context/DependenciesContext';
import {
  deleteList,
  listSavedLists,
  saveList,
} from '../database/user/savedListRepository';
import type { SavedList } from '../domain/order';

const queryKey = ['savedLists'];

export function useSavedLists<Selection = SavedList[]>(
  select?: (lists: SavedList[]) => Selection,
) {
  const { userDatabase } = useDependencies();
  return useQuery({
    queryKey,
    queryFn: () => listSavedLists(userDatabase),
    select,
  });
}

/** The data is null when the list was deleted. */
export function useSavedList(listId: string) {
  return useSavedLists(lists => lists.find(list => list.id === listId) ?? null);
}

/** Creates a list, or replaces the list with the same id. */
export function useSaveList() {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (list: SavedList) => saveList(userDatabase, list),
    onSuccess: () => queryClient.invalidateQueries({ queryKey }),
  });
}

export function useDeleteList() {
  const { userDatabase } = useDependencies();
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (listId: string) => deleteList(userDatabase, listId),
    onSuccess() {
      // Not awaited, so the caller leaves the list before it disappears.
      void queryClient.invalidateQueries({ queryKey });
    },
  });
}
