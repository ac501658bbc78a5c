import { useNavigation } from '@react-navigation/native';
import type { CategorizedBy, Item } from '@tuckaway/contract';
import Pencil from 'lucide-react-native/icons/pencil';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import Card from '../../components/Card';
import CategoryIcon from '../../components/CategoryIcon';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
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
  if (item.status === 'queued') return null;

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
          <Tag key={tag} label={tag} />
        ))}
        {item.canEdit && (
          <Button
            variant="text"
            icon={Pencil}
            label={item.tags.length > 0 ? 'Edit tags' : 'Add tags'}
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
  card: { paddingBottom: spacing.sm, paddingTop: spacing.xs },
  tags: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  // The touch target is taller than a tag, and must not stretch the row.
  editButton: { marginVertical: -spacing.sm, paddingHorizontal: 0 },
});
