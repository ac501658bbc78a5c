import { StackActions, useNavigation } from '@react-navigation/native';
import type { CategorizedBy, Item } from '@tuckaway/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CategoryIcon from '../../components/CategoryIcon';
import ListRow from '../../components/ListRow';
import TagButton from '../../components/TagButton';
import { useModal } from '../../components/useModal';
import { spacing } from '../../theme';
import TagSheet from './TagSheet';

const CATEGORIZED_BY_LABELS: Record<CategorizedBy, string> = {
  classifier: 'Sorted automatically',
  rule: 'Sorted by a rule',
  user: 'Moved here',
};

export default function CategoryCard({ item }: { item: Item }) {
  const navigation = useNavigation();
  const tagSheet = useModal();
  const { categoryId, categoryName, categoryIcon, categorizedBy } = item;
  const hasTags = item.tags.length > 0;
  if (!categoryId && !hasTags && !item.canEdit) return null;

  function searchForTag(text: string) {
    navigation.dispatch(
      StackActions.popTo('Tabs', { screen: 'Search', params: { text } }),
    );
  }

  return (
    <Card isPadded={false} style={styles.card}>
      {categoryId && categoryName && categoryIcon ? (
        <ListRow
          leading={<CategoryIcon icon={categoryIcon} />}
          title={categoryName}
          subtitle={
            categorizedBy ? CATEGORIZED_BY_LABELS[categorizedBy] : undefined
          }
          onPress={() => navigation.navigate('Category', { categoryId })}
        />
      ) : null}
      <View style={styles.tags}>
        {item.tags.map(tag => (
          <TagButton
            key={tag}
            label={tag}
            accessibilityLabel={`Search for ${tag}`}
            onPress={() => searchForTag(tag)}
          />
        ))}
        {item.canEdit && (
          <Button
            variant="text"
            icon={Pencil}
            label={hasTags ? 'Edit tags' : 'Add tags'}
            onPress={tagSheet.open}
            style={styles.editButton}
          />
        )}
      </View>
      <TagSheet modal={tagSheet} item={item} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingVertical: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xs,
  },
  // The touch target is taller than a tag, and must not stretch the row.
  editButton: { marginVertical: -spacing.xs, paddingHorizontal: 0 },
});
