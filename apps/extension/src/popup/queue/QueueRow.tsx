import { isRefusal } from '@tuckaway/contract';
import { RotateCw, Trash2 } from 'lucide-preact';
import type { QueueEntry } from '../../shared/storage';
import { useEntryActions } from './useEntryActions';

interface Props {
  entry: QueueEntry;
}

export default function QueueRow({
  entry: { id, type, preview, error },
}: Props) {
  const { isRetrying, retryEntry, discardEntry } = useEntryActions(id);
  const title =
    type === 'noteEdit' ? `Note on ${preview.title}` : preview.title;

  return (
    <li className="card queue-row">
      <div className="item-text">
        <strong className="truncated" dir="auto">
          {title}
        </strong>
        {error && isRefusal(error) ? (
          <span className="caption error">{error.message}</span>
        ) : (
          <span className="caption warning">Queued</span>
        )}
      </div>
      <button
        className="icon-button"
        title="Try again"
        aria-label={`Try again: ${title}`}
        onClick={retryEntry}
      >
        <RotateCw size={18} className={isRetrying ? 'spinning' : undefined} />
      </button>
      <button
        className="icon-button"
        title="Discard"
        aria-label={`Discard ${title}`}
        onClick={discardEntry}
      >
        <Trash2 size={18} />
      </button>
    </li>
  );
}
