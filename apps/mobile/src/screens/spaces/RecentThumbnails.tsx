import { useIsFocused } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual } from 'react-redux';
import { useListItemsInfiniteQuery } from '../../api/items';
import ItemThumbnail from '../../components/ItemThumbnail';
import Text from '../../components/Text';
import { selectCurrentItems } from '../../items/selectors';
import { useAppSelector } from '../../store/hooks';
import { radii, spacing, useStyles, type Palette } from '../../theme';

const THUMBNAIL_COUNT = 4;

/** Shows a Space's newest items. It draws nothing for an empty Space. */
export default function RecentThumbnails({ spaceId }: { spaceId: string }) {
  const styles = useStyles(createStyles);
  // A hidden tab stays mounted, and would refetch every Space after each save.
  useListItemsInfiniteQuery({ spaceId }, { skip: !useIsFocused() });
  const items = useAppSelector(
    state =>
      selectCurrentItems(state)
        .filter(item => item.spaceId === spaceId)
        .slice(0, THUMBNAIL_COUNT),
    shallowEqual,
  );
  const [newestItem] = items;

  if (!newestItem) return null;

  return (
    <View style={styles.content}>
      <View style={styles.thumbnails}>
        {Array.from({ length: THUMBNAIL_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            {items[index] && (
              <ItemThumbnail
                item={items[index]}
                iconSize={24}
                style={styles.thumbnail}
              />
            )}
          </View>
        ))}
      </View>
      <Text variant="caption" color="textMuted" numberOfLines={1}>
        Latest: {newestItem.title}
      </Text>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    content: {
      gap: spacing.md,
      paddingTop: spacing.xs,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.md,
    },
    thumbnails: { flexDirection: 'row', gap: spacing.sm },
    cell: {
      flex: 1,
      aspectRatio: 1,
      borderRadius: radii.thumbnail,
      backgroundColor: colors.background,
    },
    thumbnail: { flex: 1, borderRadius: radii.thumbnail },
  });
