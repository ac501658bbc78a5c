import { useMutation, useQuery } from '@tanstack/preact-query';
import { MAX_TEXT_LENGTH, type Item } from '@tuckaway/contract';
import { useId, useState } from 'preact/hooks';
import { getNoteEntryId, sendToWorker } from '../../shared/messages';
import { getStoredRequest } from '../../shared/storage';
import { useQueueEntries } from '../queue/useQueueEntries';

interface Props {
  item: Item;
}

/** Returns the note that an earlier popup left in the queue, which is newer than the server's. */
function useUnsentBody(itemId: string): string | null | undefined {
  return useQuery({
    queryKey: ['unsentBody', itemId],
    async queryFn() {
      const request = await getStoredRequest(getNoteEntryId(itemId)).read();
      return request?.type === 'editNote' ? request.body : null;
    },
  }).data;
}

export default function NoteField({
  item: { id, kind, title, url, body },
}: Props) {
  const fieldId = useId();
  const [typedBody, setTypedBody] = useState<string>();
  const unsentBody = useUnsentBody(id);
  const entry = useQueueEntries().find(
    queued => queued.id === getNoteEntryId(id),
  );
  const edit = useMutation({
    mutationFn: (newBody: string) =>
      sendToWorker({
        type: 'editNote',
        edit: { itemId: id, preview: { kind, title, url }, body: newBody },
      }),
  });

  function getStatusLabel(): string {
    if (edit.isError || entry?.error) return 'Not sent yet';
    if (edit.isPending || entry) return 'Saving note…';
    return edit.isSuccess ? 'Note saved' : '';
  }

  return (
    <div className="field">
      <div className="field-heading">
        <label htmlFor={fieldId}>Note</label>
        <span role="status" className="caption">
          {getStatusLabel()}
        </span>
      </div>
      <textarea
        id={fieldId}
        dir="auto"
        placeholder="Add a note"
        maxLength={MAX_TEXT_LENGTH}
        value={typedBody ?? unsentBody ?? body ?? ''}
        onInput={({ currentTarget }) => {
          setTypedBody(currentTarget.value);
          edit.mutate(currentTarget.value);
        }}
      />
    </div>
  );
}
