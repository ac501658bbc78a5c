import type { Category } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import CategoryIcon from '../../components/CategoryIcon';
import ListRow from '../../components/ListRow';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';
import CategoryMenu from './CategoryMenu';

interface Props {
  category: Category;
  isEditable: boolean;
  onPress: () => void;
}

export default function CategoryRow({ category, isEditable, onPress }: Props) {
  const isSubcategory = category.parentId !== null;
  return (
    <View style={isSubcategory && styles.subcategory}>
      <ListRow
        leading={
          <CategoryIcon icon={category.icon} size={isSubcategory ? 32 : 40} />
        }
        title={category.name}
        subtitle={formatCount(category.itemCount, 'item')}
        trailing={null}
        action={isEditable && <CategoryMenu category={category} />}
        onPress={onPress}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  subcategory: { paddingLeft: spacing.xxl },
});
