import type { ComponentProps } from 'react';
import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme';
import Tag from './Tag';
import Touchable from './Touchable';

interface Props extends ComponentProps<typeof Tag> {
  accessibilityLabel: string;
  onPress: () => void;
}

export default function TagButton({
  accessibilityLabel,
  onPress,
  ...tagProps
}: Props) {
  return (
    <Touchable
      aria-label={accessibilityLabel}
      onPress={() => onPress()}
      style={styles.touchTarget}
    >
      <Tag {...tagProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The negative margin keeps wrapped rows of tags close together.
  touchTarget: {
    justifyContent: 'center',
    minWidth: MIN_TOUCH_TARGET,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_TARGET,
    marginVertical: -spacing.xs,
  },
});
