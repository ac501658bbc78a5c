import { isExtensionSave, type Item } from '@tuckaway/contract';
import { BookmarkCheck, Check, Heart, Undo2 } from 'lucide-preact';
import { toRequestError } from '../../shared/requestError';
import { formatElapsedTime } from '../phoneModules';
import Banner from '../components/Banner';
import ItemTags from '../components/ItemTags';
import { useSession } from '../SessionProvider';
import ItemHeading from './ItemHeading';
import LocationFields from './LocationFields';
import NoteField from './NoteField';
import RemovedSave from './RemovedSave';
import SaveStatus from './SaveStatus';
import { useSavedItem } from './useSavedItem';

interface Props {
  initialItem: Item;
  isDuplicate: boolean;
}

export default function SavedItem({ initialItem, isDuplicate }: Props) {
  const { userId } = useSession();
  const { item, error, isDeleted, isDeleting, changeItem, deleteItem } =
    useSavedItem(initialItem);
  if (isDeleted) return <RemovedSave preview={item} />;

  const isEditable = isExtensionSave(item, userId);
  const likeButton = (
    <button
      className="icon-button like"
      aria-label="Like"
      aria-pressed={item.liked}
      onClick={() => changeItem({ liked: !item.liked })}
    >
      <Heart size={22} />
    </button>
  );

  return (
    <>
      {isDuplicate ? (
        <SaveStatus
          isConfirmed
          icon={<BookmarkCheck size={16} />}
          title="Already saved"
        >
          <span className="muted">{formatElapsedTime(item.savedAt)}</span>
        </SaveStatus>
      ) : (
        <SaveStatus
          isConfirmed
          icon={<Check size={16} strokeWidth={3} />}
          title="Saved"
        >
          <button
            className="button text"
            disabled={isDeleting}
            onClick={deleteItem}
          >
            <Undo2 size={16} /> Undo
          </button>
        </SaveStatus>
      )}
      {error && <Banner tone="error">{toRequestError(error).message}</Banner>}
      <div className="card">
        <ItemHeading item={item} action={isEditable && likeButton} />
        <ItemTags item={item} />
        {isEditable ? (
          <>
            <LocationFields item={item} onChange={changeItem} />
            <NoteField item={item} />
          </>
        ) : (
          <p className="muted">
            {item.categoryName && `It's in ${item.categoryName}. `}
            To change it, open Tuckaway on your phone.
          </p>
        )}
      </div>
    </>
  );
}
