import type { ItemKind, ItemSummary } from '@tuckaway/contract';
import {
  FileText,
  Image,
  Link,
  NotebookPen,
  type LucideIcon,
} from 'lucide-preact';
import type { ClipPreview } from '../../shared/storage';
import { CATEGORY_TINTS, ITEM_KIND_TINTS } from '../phoneModules';
import CategoryGlyph from './CategoryGlyph';
import { useThumbnailUrl } from './useThumbnailUrl';

const ITEM_KIND_ICONS: Record<ItemKind, LucideIcon> = {
  link: Link,
  note: NotebookPen,
  image: Image,
  screenshot: Image,
  document: FileText,
};

interface Props {
  item: ClipPreview & Partial<ItemSummary>;
}

export default function ItemTile({
  item: { kind, categoryIcon, thumbnailPath },
}: Props) {
  const thumbnailUrl = useThumbnailUrl(thumbnailPath);
  if (thumbnailUrl) return <img className="tile" src={thumbnailUrl} alt="" />;

  if (categoryIcon) {
    return (
      <span className="tile" data-tint={CATEGORY_TINTS[categoryIcon]}>
        <CategoryGlyph icon={categoryIcon} size={22} />
      </span>
    );
  }

  const KindIcon = ITEM_KIND_ICONS[kind];
  return (
    <span className="tile" data-tint={ITEM_KIND_TINTS[kind]}>
      <KindIcon size={22} />
    </span>
  );
}
