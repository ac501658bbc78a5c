import { StyleSheet, useWindowDimensions } from 'react-native';
import type { ButtonAction } from '../../components/Button';
import Text from '../../components/Text';
import Touchable from '../../components/Touchable';
import { radii, spacing, useStyles, type Palette } from '../../theme';

// Fits "This evening". It scales with the text, so the tiles stack before a label breaks.
const BASE_WIDTH = 128;

interface Props extends ButtonAction {
  description: string;
  isSelected: boolean;
}

export default function TimeTile({
  label,
  description,
  isSelected,
  onPress,
}: Props) {
  const styles = useStyles(createStyles);
  const { fontScale } = useWindowDimensions();
  return (
    <Touchable
      role="radio"
      aria-checked={isSelected}
      onPress={() => onPress()}
      style={[
        styles.tile,
        { flexBasis: BASE_WIDTH * fontScale },
        isSelected && styles.selected,
      ]}
    >
      <Text
        variant="bodyStrong"
        color={isSelected ? 'onPrimaryContainer' : 'text'}
      >
        {label}
      </Text>
      <Text
        variant="caption"
        color={isSelected ? 'onPrimaryContainer' : 'textMuted'}
      >
        {description}
      </Text>
    </Touchable>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tile: {
      flexGrow: 1,
      flexShrink: 1,
      minWidth: '40%',
      padding: spacing.md,
      borderRadius: radii.field,
      borderWidth: 1,
      borderColor: colors.background,
      backgroundColor: colors.background,
    },
    selected: {
      borderColor: colors.primary,
      backgroundColor: colors.primaryContainer,
    },
  });
