import { CATEGORY_ICONS, type Category } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import CategoryIcon from '../components/CategoryIcon';
import Text from '../components/Text';
import Touchable from '../components/Touchable';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../theme';

const COLUMN_COUNT = 6;

interface Props {
  selectedIcon: Category['icon'] | undefined;
  onSelect: (icon: Category['icon']) => void;
}

export default function IconPicker({ selectedIcon, onSelect }: Props) {
  const styles = useStyles(createStyles);

  return (
    <View>
      <Text variant="label" color="textMuted" style={styles.label}>
        Icon
      </Text>
      <View role="radiogroup" style={styles.grid}>
        {CATEGORY_ICONS.map(icon => (
          <Touchable
            key={icon}
            role="radio"
            aria-label={`${icon.replace('-', ' ')} icon`}
            aria-checked={icon === selectedIcon}
            onPress={() => onSelect(icon)}
            style={styles.cell}
          >
            <View
              style={[
                styles.ring,
                icon === selectedIcon && styles.selectedRing,
              ]}
            >
              <CategoryIcon icon={icon} />
            </View>
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    label: { padding: spacing.xs },
    grid: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      justifyContent: 'space-between',
      rowGap: spacing.xs,
    },
    cell: {
      alignItems: 'center',
      width: `${Math.floor(100 / COLUMN_COUNT)}%`,
      minWidth: MIN_TOUCH_TARGET,
    },
    ring: {
      padding: 2,
      borderWidth: 2,
      borderRadius: radii.field,
      borderColor: colors.surface,
    },
    selectedRing: { borderColor: colors.primary },
  });
