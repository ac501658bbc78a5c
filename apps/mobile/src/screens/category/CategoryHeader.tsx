import { useNavigation } from '@react-navigation/native';
import type { Category } from '@tuckaway/contract';
import { useIsSpaceOwner } from '../../categories/useIsSpaceOwner';
import ScreenHeader from '../../components/ScreenHeader';
import CategoryMenu from './CategoryMenu';

export default function CategoryHeader({ category }: { category: Category }) {
  const navigation = useNavigation();
  const isOwner = useIsSpaceOwner(category.spaceId);

  return (
    <ScreenHeader
      title={category.name}
      actions={
        isOwner && (
          <CategoryMenu
            category={category}
            onDelete={() => navigation.goBack()}
          />
        )
      }
    />
  );
}
