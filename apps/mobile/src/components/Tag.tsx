import { StyleSheet, View } from 'react-native';
import { radii, spacing, useStyles, type Palette } from '../theme';
import Icon, { type Glyph } from './Icon';
import Text from './Text';

interface Props {
  label: string;
  trailingIcon?: Glyph;
}

export default function Tag({ label, trailingIcon }: Props) {
  const styles = useStyles(createStyles);
  return (
    <View style={styles.tag}>
      <Text
        variant="label"
        color="onPrimaryContainer"
        numberOfLines={1}
        style={styles.label}
      >
        {label}
      </Text>
      {trailingIcon && (
        <Icon icon={trailingIcon} size={14} color="onPrimaryContainer" />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    tag: {
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: spacing.xs,
      maxWidth: '100%',
      paddingHorizontal: spacing.md,
      paddingVertical: spacing.xs,
      borderRadius: radii.tag,
      backgroundColor: colors.primaryContainer,
    },
    label: { flexShrink: 1 },
  });
