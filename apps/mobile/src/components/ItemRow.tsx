import { useNavigation } from '@react-navigation/native';
import type { ItemSummary } from '@tuckaway/contract';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { memo, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Touchable } from 'react-native-gesture-handler';
import QueuedSaveStatus from '../offline/QueuedSaveStatus';
import { opacities, radii, spacing, useStyles, type Palette } from '../theme';
import Card from './Card';
import Icon from './Icon';
import ItemCaption from './ItemCaption';
import ItemThumbnail from './ItemThumbnail';
import LikeButton from './LikeButton';
import Text from './Text';

// At the default text size. Larger text fits fewer words in a line, and gets more lines.
const TITLE_LINE_COUNT = 2;

interface Props {
  item: ItemSummary;
  /** Replaces the plain title. */
  title?: ReactNode;
  snippet?: ReactNode;
  /** Replaces the category's name. */
  caption?: string;
  onLongPress?: (item: ItemSummary) => void;
  /** Replaces the default, which opens Item detail. */
  onPress?: (item: ItemSummary) => void;
  /** When set, the row is a checkbox and does not open the item. */
  onToggleSelected?: (item: ItemSummary) => void;
  isSelected?: boolean;
}

function ItemRow({
  item,
  title = item.title,
  snippet,
  caption,
  onLongPress,
  onPress,
  onToggleSelected,
  isSelected = false,
}: Props) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  const titleLineCount = Math.round(TITLE_LINE_COUNT * fontScale);
  const isSelectable = onToggleSelected !== undefined;

  const openItem = () => navigation.navigate('Item', { itemId: item.id });
  const handlePress = onToggleSelected ?? onPress ?? openItem;

  return (
    <Card isPadded={false} style={isSelected && styles.selected}>
      <View style={styles.row}>
        <Touchable
          accessible
          accessibilityRole={isSelectable ? 'checkbox' : 'button'}
          accessibilityState={isSelectable ? { checked: isSelected } : {}}
          onPress={() => handlePress(item)}
          onLongPress={onLongPress && (() => onLongPress(item))}
          activeOpacity={opacities.pressed}
          style={styles.content}
        >
          <ItemThumbnail item={item} iconSize={24} style={styles.thumbnail} />
          <View style={styles.text}>
            <Text variant="bodyStrong" numberOfLines={titleLineCount}>
              {title}
            </Text>
            {snippet}
            <ItemCaption item={item} caption={caption} />
          </View>
          {isSelectable && (
            <View style={styles.checkbox}>
              <Icon
                icon={isSelected ? CircleCheck : Circle}
                color={isSelected ? 'primary' : 'outline'}
              />
            </View>
          )}
        </Touchable>
        {!isSelectable && <LikeButton item={item} />}
      </View>
      {item.status === 'queued' && <QueuedSaveStatus itemId={item.id} />}
    </Card>
  );
}

export default memo(ItemRow);

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    selected: { backgroundColor: colors.primaryContainer },
    row: {
      flexDirection: 'row',
      alignItems: 'center',
      paddingRight: spacing.xs,
    },
    content: {
      flex: 1,
      flexDirection: 'row',
      alignItems: 'center',
      paddingVertical: spacing.md,
      paddingLeft: spacing.md,
    },
    thumbnail: { width: 64, height: 64, borderRadius: radii.thumbnail },
    text: { flex: 1, gap: spacing.xs, paddingLeft: spacing.md },
    checkbox: { padding: spacing.md },
  });
