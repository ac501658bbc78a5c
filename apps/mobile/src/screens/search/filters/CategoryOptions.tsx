import { StyleSheet, View } from 'react-native';
import { useCategories } from '../../../api/categories';
import { sortCategoriesDepthFirst } from '../../../categories/categoryTree';
import CategoryIcon from '../../../components/CategoryIcon';
import OptionRow from '../../../components/OptionRow';
import QueryFallback from '../../../components/QueryFallback';
import SectionHeader from '../../../components/SectionHeader';
import { spacing } from '../../../theme';

interface Props {
  spaceId: string;
  title: string | undefined;
  selectedId: string | undefined;
  onSelect: (categoryId: string) => void;
}

export default function CategoryOptions({
  spaceId,
  title,
  selectedId,
  onSelect,
}: Props) {
  const categories = useCategories(spaceId);
  if (!categories.data) return <QueryFallback query={categories} />;

  return (
    <>
      {title !== undefined && (
        <View style={styles.title}>
          <SectionHeader title={title} />
        </View>
      )}
      {sortCategoriesDepthFirst(categories.data).map(
        ({ id, parentId, name, icon }) => (
          <View key={id} style={parentId ? styles.subcategory : null}>
            <OptionRow
              label={name}
              leading={<CategoryIcon icon={icon} size={36} />}
              isSelected={id === selectedId}
              onPress={() => onSelect(id)}
            />
          </View>
        ),
      )}
    </>
  );
}

const styles = StyleSheet.create({
  title: { paddingHorizontal: spacing.md },
  subcategory: { paddingLeft: spacing.xl },
});
