import type { ItemSummary } from '@tuckaway/contract';
import ItemTags from '../components/ItemTags';
import { useThumbnailUrl } from '../components/useThumbnailUrl';

interface Props {
  item: ItemSummary;
}

/** The extension's token cannot read the text or file of an item that the phone saved. */
export default function ItemPreview({ item }: Props) {
  const thumbnailUrl = useThumbnailUrl(item.thumbnailPath);

  return (
    <div className="item-preview">
      {thumbnailUrl && <img src={thumbnailUrl} alt={item.title} />}
      <ItemTags item={item} />
      <p className="caption">To see it in full, open Tuckaway on your phone.</p>
    </div>
  );
}
