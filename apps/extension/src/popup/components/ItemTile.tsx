import type { ItemSummary } from '@tuckaway/contract';
import { CATEGORY_TINTS, ITEM_KIND_TINTS } from '../../shared/phoneModules';
import type { ClipPreview } from '../../shared/storage';
import { categoryIcons, itemKindIcons } from './tileIcons';
import { useThumbnailUrl } from './useThumbnailUrl';

interface Props {
  item: ClipPreview & Partial<ItemSummary>;
}

export default function ItemTile({
  item: { kind, categoryIcon, thumbnailPath },
}: Props) {
  const thumbnailUrl = useThumbnailUrl(thumbnailPath);
  if (thumbnailUrl) return <img className="tile" src={thumbnailUrl} alt="" />;

  const Icon = categoryIcon ? categoryIcons[categoryIcon] : itemKindIcons[kind];
  const tint = categoryIcon
    ? CATEGORY_TINTS[categoryIcon]
    : ITEM_KIND_TINTS[kind];
  return (
    <span className="tile" data-tint={tint}>
      <Icon size={22} />
    </span>
  );
}
