import { BookmarkX, LoaderCircle } from 'lucide-preact';
import type { SaveState } from '../../shared/storage';
import Notice from '../components/Notice';
import RowSkeleton from '../components/RowSkeleton';
import { useQueueEntries } from '../queue/useQueueEntries';
import ItemHeading from './ItemHeading';
import RemovedSave from './RemovedSave';
import SavedItem from './SavedItem';
import SaveStatus from './SaveStatus';
import UnsentSave from './UnsentSave';

interface Props {
  saveId: string;
  /** `undefined` while the tab is being read. */
  state: SaveState | undefined;
}

export default function SaveView({ saveId, state }: Props) {
  const error = useQueueEntries().find(({ id }) => id === saveId)?.error;

  if (state?.status === 'saved') {
    return (
      <SavedItem initialItem={state.item} isDuplicate={state.isDuplicate} />
    );
  }
  if (state?.status === 'unsupported') {
    return (
      <Notice
        icon={BookmarkX}
        tint="purple"
        title="This can't be saved"
        message={state.message}
      />
    );
  }
  if (state?.status === 'discarded')
    return <RemovedSave preview={state.preview} />;
  if (state && error)
    return <UnsentSave saveId={saveId} preview={state.preview} error={error} />;

  return (
    <>
      <SaveStatus
        icon={<LoaderCircle size={16} className="spinning" />}
        title="Saving…"
      />
      <div className="card">
        {state ? <ItemHeading item={state.preview} /> : <RowSkeleton />}
      </div>
    </>
  );
}
