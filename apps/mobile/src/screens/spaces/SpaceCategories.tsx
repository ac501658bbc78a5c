import { useNavigation } from '@react-navigation/native';
import type { Category } from '@tuckaway/contract';
import CategoryChips from '../../categories/CategoryChips';
import CategorySectionHeader from '../../categories/CategorySectionHeader';
import { getLargestCategories } from '../../categories/categoryTree';

interface Props {
  spaceId: string;
  categories: Category[];
}

/** A Space is usually about one subject, so its empty categories are omitted. */
export default function SpaceCategories({ spaceId, categories }: Props) {
  const navigation = useNavigation();
  const usedCategories = categories.filter(({ itemCount }) => itemCount > 0);

  if (usedCategories.length === 0) return null;

  return (
    <>
      <CategorySectionHeader spaceId={spaceId} />
      <CategoryChips
        categories={getLargestCategories(usedCategories, usedCategories.length)}
        onSelect={({ id }) =>
          navigation.navigate('Category', { categoryId: id })
        }
      />
    </>
  );
}
