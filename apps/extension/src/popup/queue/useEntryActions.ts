import { useMutation, useQueryClient } from '@tanstack/preact-query';
import { sendToWorker } from '../../shared/messages';

export function useEntryActions(entryId: string) {
  const queryClient = useQueryClient();
  const retry = useMutation({
    mutationFn: () => sendToWorker({ type: 'retryEntry', entryId }),
    onSuccess: () => queryClient.invalidateQueries({ queryKey: ['search'] }),
  });

  return {
    isRetrying: retry.isPending,
    retryEntry: () => retry.mutate(),
    discardEntry: () => void sendToWorker({ type: 'discardEntry', entryId }),
  };
}
