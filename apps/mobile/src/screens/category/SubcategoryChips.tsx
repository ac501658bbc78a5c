import type { Category } from '@tuckaway/contract';
import { ScrollView, StyleSheet } from 'react-native';
import { useCategories } from '../../api/categories';
import { getChildCategories } from '../../categories/categoryTree';
import Chip from '../../components/Chip';
import { categoryTiles } from '../../components/tileAppearances';
import { spacing } from '../../theme';
import { formatCount } from '../../utils/formatCount';

interface Props {
  parent: Category;
  onSelect: (subcategory: Category) => void;
}

export default function SubcategoryChips({ parent, onSelect }: Props) {
  const { data: categories = [] } = useCategories(parent.spaceId);
  const subcategories = getChildCategories(categories, parent.id);
  if (subcategories.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {subcategories.map(subcategory => (
        <Chip
          key={subcategory.id}
          icon={categoryTiles[subcategory.icon].icon}
          label={`${subcategory.name} · ${subcategory.itemCount}`}
          accessibilityLabel={`${subcategory.name}, ${formatCount(subcategory.itemCount, 'item')}`}
          onPress={() => onSelect(subcategory)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
