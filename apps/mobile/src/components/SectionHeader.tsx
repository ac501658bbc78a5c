import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme';
import Button, { type ButtonAction } from './Button';
import Text from './Text';

interface Props {
  title: string;
  action?: ButtonAction;
}

export default function SectionHeader({ title, action }: Props) {
  return (
    <View style={styles.header}>
      <Text
        role="heading"
        variant="label"
        color="textMuted"
        style={styles.title}
      >
        {title}
      </Text>
      {action && <Button variant="text" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps the title closer to its section than to the previous one.
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
    marginBottom: -spacing.sm,
  },
  title: {
    flex: 1,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
});
