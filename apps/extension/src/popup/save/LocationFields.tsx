import { useQuery } from '@tanstack/preact-query';
import type {
  Category,
  CategoryListResponse,
  ItemSummary,
  SpaceListResponse,
} from '@tuckaway/contract';
import { Sparkles, User, Users } from 'lucide-preact';
import { sortCategoriesDepthFirst } from '../phoneModules';
import CategoryGlyph from '../components/CategoryGlyph';
import { getCategoryLabel } from '../components/getCategoryLabel';
import SelectField from '../components/SelectField';
import { useSession } from '../SessionProvider';
import type { ItemChange } from './useSavedItem';

interface Props {
  item: ItemSummary;
  onChange: (change: ItemChange) => void;
}

function useOptions<Response>(path: string) {
  const { api } = useSession();
  return useQuery({
    queryKey: ['options', path],
    queryFn: () => api.fetchJson<Response>(path),
    retry: true,
  });
}

function listCategoryOptions(categories: Category[]) {
  const namesById = new Map(categories.map(({ id, name }) => [id, name]));
  return sortCategoriesDepthFirst(categories).map(({ id, name, parentId }) => ({
    id,
    name: [parentId && namesById.get(parentId), name]
      .filter(Boolean)
      .join(' › '),
  }));
}

export default function LocationFields({ item, onChange }: Props) {
  const spaces = useOptions<SpaceListResponse>('/v1/spaces').data?.spaces ?? [];
  const categories =
    useOptions<CategoryListResponse>(`/v1/spaces/${item.spaceId}/categories`)
      .data?.categories ?? [];
  const isShared = spaces.some(
    ({ id, isPersonal }) => id === item.spaceId && !isPersonal,
  );

  return (
    <div className="columns">
      <SelectField
        label="Space"
        icon={isShared ? <Users size={18} /> : <User size={18} />}
        options={spaces}
        selectedId={item.spaceId}
        placeholder="Loading…"
        onSelect={spaceId => onChange({ spaceId })}
      />
      <SelectField
        label="Category"
        icon={
          item.categoryIcon ? (
            <CategoryGlyph icon={item.categoryIcon} size={18} />
          ) : (
            <Sparkles size={18} />
          )
        }
        options={listCategoryOptions(categories)}
        selectedId={item.categoryId}
        placeholder={getCategoryLabel(item)}
        onSelect={categoryId => onChange({ categoryId })}
      />
    </div>
  );
}
