import { useMutation } from '@tanstack/react-query';
import { MAX_TEXT_LENGTH, type Item } from '@tuckaway/contract';
import { useId, useState } from 'react';
import { getNoteEntryId, sendToWorker } from '../../shared/messages';
import { useQueueEntries } from '../queue/useQueueEntries';

interface Props {
  item: Item;
}

export default function NoteField({
  item: { id, kind, title, url, body },
}: Props) {
  const fieldId = useId();
  const [text, setText] = useState(body ?? '');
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
        value={text}
        onChange={({ target }) => {
          setText(target.value);
          edit.mutate(target.value);
        }}
      />
    </div>
  );
}
