import { StyleSheet, View } from 'react-native';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../theme';
import Button, { type ButtonAction } from './Button';
import Text from './Text';
import { useAnnouncement } from './useAnnouncement';

interface Props {
  message: string;
  action?: ButtonAction;
}

export default function Snackbar({ message, action }: Props) {
  const styles = useStyles(createStyles);
  useAnnouncement(message);

  return (
    <View style={styles.snackbar}>
      <Text
        role="alert"
        variant="secondary"
        color="onInverseSurface"
        style={styles.message}
      >
        {message}
      </Text>
      {action && (
        <Button variant="text" labelColor="inversePrimary" {...action} />
      )}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    snackbar: {
      flexDirection: 'row',
      alignItems: 'center',
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.sm,
      borderRadius: radii.chip,
      backgroundColor: colors.inverseSurface,
      boxShadow: `0 2px 8px ${colors.shadow}`,
    },
    message: {
      flex: 1,
      paddingHorizontal: spacing.sm,
      paddingVertical: spacing.md,
    },
  });
