import QueueRow from './QueueRow';
import { useQueueEntries } from './useQueueEntries';

interface Props {
  /** The entry that the view already shows. */
  excludedEntryId?: string;
}

export default function QueueList({ excludedEntryId }: Props) {
  const entries = useQueueEntries().filter(
    ({ id, error }) => error && id !== excludedEntryId,
  );
  if (entries.length === 0) return null;

  return (
    <section className="list">
      <h2 className="section-title">Not sent yet</h2>
      <ul className="list">
        {entries.map(entry => (
          <QueueRow key={entry.id} entry={entry} />
        ))}
      </ul>
    </section>
  );
}
