import type { Category } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import { useCategories } from '../api/categories';
import CategoryIcon from '../components/CategoryIcon';
import OptionRow from '../components/OptionRow';
import QueryFallback from '../components/QueryFallback';
import { spacing } from '../theme';
import { sortCategoriesDepthFirst } from './categoryTree';

interface Props {
  spaceId: string;
  isSelected: (category: Category) => boolean;
  onSelect: (category: Category) => void;
}

export default function CategoryOptions({
  spaceId,
  isSelected,
  onSelect,
}: Props) {
  const categories = useCategories(spaceId);
  if (!categories.data) return <QueryFallback query={categories} />;

  return sortCategoriesDepthFirst(categories.data).map(category => (
    <View
      key={category.id}
      style={category.parentId ? styles.subcategory : null}
    >
      <OptionRow
        label={category.name}
        leading={<CategoryIcon icon={category.icon} size={36} />}
        isSelected={isSelected(category)}
        onPress={() => onSelect(category)}
      />
    </View>
  ));
}

const styles = StyleSheet.create({
  subcategory: { paddingLeft: spacing.xl },
});
