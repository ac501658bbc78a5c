import {
  useMutation,
  useMutationState,
  useQuery,
  useQueryClient,
} from '@tanstack/preact-query';
import type { Item } from '@tuckaway/contract';
import { getNoteEntryId, sendToWorker } from '../../shared/messages';
import { useSession } from '../SessionProvider';

const PROCESSING_POLL_INTERVAL_MS = 400;
// A ready item changes again after a note or a move to another Space.
const READY_POLL_INTERVAL_MS = 2000;

export type ItemChange =
  { liked: boolean } | { categoryId: string } | { spaceId: string };

/** Keeps a saved item current. A change shows at once, and rolls back if it fails. */
export function useSavedItem(initialItem: Item) {
  const { api } = useSession();
  const queryClient = useQueryClient();
  const itemKey = ['item', initialItem.id];
  const itemPath = `/v1/items/${initialItem.id}`;
  // Mutations with the same scope run in order.
  const scope = { id: initialItem.id };

  const update = useMutation({
    mutationKey: itemKey,
    scope,
    mutationFn: (change: ItemChange) =>
      'spaceId' in change
        ? api.fetchJson<Item>(`${itemPath}/move`, {
            method: 'POST',
            body: change,
          })
        : api.fetchJson<Item>(itemPath, { method: 'PATCH', body: change }),
    async onSuccess(changedItem) {
      await queryClient.cancelQueries({ queryKey: itemKey });
      queryClient.setQueryData(itemKey, changedItem);
    },
  });
  const pendingChanges = useMutationState({
    filters: { mutationKey: itemKey, status: 'pending' },
    select: ({ state }) => state.variables as ItemChange,
  });

  const deletion = useMutation({
    scope,
    mutationFn: () => api.sendRequest(itemPath, { method: 'DELETE' }),
    onSuccess: () =>
      sendToWorker({
        type: 'discardEntry',
        entryId: getNoteEntryId(initialItem.id),
      }),
  });

  const { data: storedItem } = useQuery({
    queryKey: itemKey,
    queryFn: ({ signal }) => api.fetchJson<Item>(itemPath, { signal }),
    initialData: initialItem,
    staleTime: PROCESSING_POLL_INTERVAL_MS,
    enabled: !deletion.isSuccess,
    refetchInterval: ({ state }) =>
      state.data?.status === 'processing'
        ? PROCESSING_POLL_INTERVAL_MS
        : READY_POLL_INTERVAL_MS,
  });

  return {
    item: pendingChanges.reduce<Item>(
      (item, change) => ({ ...item, ...change }),
      storedItem,
    ),
    error: deletion.error ?? update.error,
    isDeleted: deletion.isSuccess,
    isDeleting: deletion.isPending,
    changeItem: (change: ItemChange) => update.mutate(change),
    deleteItem: () => deletion.mutate(),
  };
}
