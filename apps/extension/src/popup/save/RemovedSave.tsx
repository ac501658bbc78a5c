import { Undo2 } from 'lucide-preact';
import type { ClipPreview } from '../../shared/storage';
import ItemHeading from './ItemHeading';
import SaveStatus from './SaveStatus';

interface Props {
  preview: ClipPreview;
}

export default function RemovedSave({ preview }: Props) {
  return (
    <>
      <SaveStatus icon={<Undo2 size={16} />} title="Removed" />
      <div className="card removed">
        <ItemHeading item={preview} />
      </div>
    </>
  );
}
