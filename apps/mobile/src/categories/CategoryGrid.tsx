import { useNavigation } from '@react-navigation/native';
import type { Category } from '@tuckaway/contract';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import CategoryIcon from '../components/CategoryIcon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import { radii, spacing, useStyles, type Palette } from '../theme';
import { formatCount } from '../utils/formatCount';
import CategorySectionHeader from './CategorySectionHeader';
import { getLargestCategories } from './categoryTree';

// Below this width, in units of the user's text size, "Entertainment" does not fit in a third.
const THREE_COLUMN_MIN_WIDTH = 360;

// Two rows in each layout. flexBasis sets the column count and leaves room for the gaps.
const THREE_COLUMN_LAYOUT = { tileCount: 6, flexBasis: '30%' } as const;
const TWO_COLUMN_LAYOUT = { tileCount: 4, flexBasis: '45%' } as const;

interface Props {
  spaceId: string;
  categories: Category[];
}

export default function CategoryGrid({ spaceId, categories }: Props) {
  const navigation = useNavigation();
  const styles = useStyles(createStyles);
  const { width, fontScale } = useWindowDimensions();
  const { tileCount, flexBasis } =
    width / fontScale >= THREE_COLUMN_MIN_WIDTH
      ? THREE_COLUMN_LAYOUT
      : TWO_COLUMN_LAYOUT;

  return (
    <>
      <CategorySectionHeader spaceId={spaceId} />
      <View style={styles.grid}>
        {getLargestCategories(categories, tileCount).map(category => (
          <Touchable
            key={category.id}
            onPress={() =>
              navigation.navigate('Category', { categoryId: category.id })
            }
            style={[styles.tile, { flexBasis }]}
          >
            <CategoryIcon icon={category.icon} size={36} />
            <View>
              <Text variant="label" numberOfLines={1}>
                {category.name}
              </Text>
              <Text variant="caption" color="textMuted" numberOfLines={1}>
                {formatCount(category.itemCount, 'item')}
              </Text>
            </View>
          </Touchable>
        ))}
      </View>
    </>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    grid: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
    tile: {
      flexGrow: 1,
      gap: spacing.sm,
      padding: spacing.md,
      paddingRight: spacing.xs,
      borderRadius: radii.card,
      backgroundColor: colors.surface,
    },
  });
