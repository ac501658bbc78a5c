import { StyleSheet, View } from 'react-native';
import { radii, spacing } from '../theme';
import Button, { type ButtonAction } from './Button';
import IconTile, { type TileAppearance } from './IconTile';
import Text from './Text';

interface Props extends TileAppearance {
  title?: string;
  message: string;
  action?: ButtonAction;
}

export default function EmptyState({
  icon,
  tint,
  title,
  message,
  action,
}: Props) {
  return (
    <View style={styles.container}>
      <IconTile
        icon={icon}
        tint={tint}
        size={72}
        iconSize={32}
        style={styles.tile}
      />
      {title ? (
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
      ) : null}
      <Text color="textMuted" align="center" style={styles.message}>
        {message}
      </Text>
      {action && <Button style={styles.action} {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.sm,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.xxl,
  },
  tile: { marginBottom: spacing.sm, borderRadius: radii.card },
  message: { maxWidth: 300 },
  action: { minWidth: 160, marginTop: spacing.lg },
});
