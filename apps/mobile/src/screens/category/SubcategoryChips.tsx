import type { Category } from '@tuckaway/contract';
import { useCategories } from '../../api/categories';
import CategoryChips from '../../categories/CategoryChips';
import { getChildCategories } from '../../categories/categoryTree';

interface Props {
  parent: Category;
  onSelect: (subcategory: Category) => void;
}

export default function SubcategoryChips({ parent, onSelect }: Props) {
  const { data: categories = [] } = useCategories(parent.spaceId);
  return (
    <CategoryChips
      categories={getChildCategories(categories, parent.id)}
      onSelect={onSelect}
    />
  );
}
