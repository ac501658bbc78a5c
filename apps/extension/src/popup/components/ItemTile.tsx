import { skipToken, useQuery } from '@tanstack/react-query';
import type { ItemSummary } from '@tuckaway/contract';
import { CATEGORY_TINTS, ITEM_KIND_TINTS } from '../../shared/phoneModules';
import type { ClipPreview } from '../../shared/storage';
import { useSession } from '../SessionProvider';
import { categoryIcons, itemKindIcons } from './tileIcons';

interface Props {
  item: ClipPreview & Partial<ItemSummary>;
}

/** An `img` cannot send the token. The object URLs are released with the popup. */
function useThumbnailUrl(thumbnailPath?: string | null): string | undefined {
  const { httpClient } = useSession();

  async function fetchObjectUrl(path: string) {
    const { data } = await httpClient.get<Blob>(path, { responseType: 'blob' });
    return URL.createObjectURL(data);
  }

  return useQuery({
    queryKey: ['thumbnail', thumbnailPath],
    queryFn: thumbnailPath ? () => fetchObjectUrl(thumbnailPath) : skipToken,
    staleTime: Infinity,
  }).data;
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
