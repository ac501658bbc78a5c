import type { Category } from '@tuckaway/contract';
import { ScrollView, StyleSheet } from 'react-native';
import Chip from '../components/Chip';
import { categoryTiles } from '../components/tileAppearances';
import { spacing } from '../theme';
import { formatCount } from '../utils/formatCount';

interface Props {
  categories: Category[];
  onSelect: (category: Category) => void;
}

export default function CategoryChips({ categories, onSelect }: Props) {
  if (categories.length === 0) return null;

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      style={styles.scroller}
      contentContainerStyle={styles.chips}
    >
      {categories.map(category => (
        <Chip
          key={category.id}
          icon={categoryTiles[category.icon].icon}
          label={`${category.name} · ${category.itemCount}`}
          accessibilityLabel={`${category.name}, ${formatCount(category.itemCount, 'item')}`}
          onPress={() => onSelect(category)}
        />
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { marginHorizontal: -spacing.lg },
  chips: { gap: spacing.sm, paddingHorizontal: spacing.lg },
});
