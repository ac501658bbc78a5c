import { useQuery } from '@tanstack/react-query';
import type {
  Category,
  CategoryListResponse,
  ItemSummary,
  SpaceListResponse,
} from '@tuckaway/contract';
import { Sparkles, User, Users } from 'lucide-react';
import { sortCategoriesDepthFirst } from '../../shared/phoneModules';
import SelectField from '../components/SelectField';
import { categoryIcons } from '../components/tileIcons';
import { useSession } from '../SessionProvider';
import type { ItemChange } from './useSavedItem';

interface Props {
  item: ItemSummary;
  onChange: (change: ItemChange) => void;
}

function useOptions<Response>(path: string) {
  const { httpClient } = useSession();
  return useQuery({
    queryKey: ['options', path],
    queryFn: async () => (await httpClient.get<Response>(path)).data,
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
        icon={isShared ? Users : User}
        options={spaces}
        selectedId={item.spaceId}
        placeholder="Loading…"
        onSelect={spaceId => onChange({ spaceId })}
      />
      <SelectField
        label="Category"
        icon={item.categoryIcon ? categoryIcons[item.categoryIcon] : Sparkles}
        options={listCategoryOptions(categories)}
        selectedId={item.categoryId}
        placeholder={item.categoryName ?? 'Sorting…'}
        onSelect={categoryId => onChange({ categoryId })}
      />
    </div>
  );
}
