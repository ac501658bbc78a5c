import { StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, type ColorName } from '../theme';
import Icon, { type Glyph } from './Icon';
import Touchable from './Touchable';

interface Props {
  icon: Glyph;
  /** The accessible name. */
  label: string;
  onPress: () => void;
  color?: ColorName;
  size?: number;
  isFilled?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  label,
  onPress,
  isDisabled,
  ...iconProps
}: Props) {
  return (
    <Touchable
      aria-label={label}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.button}
    >
      <Icon {...iconProps} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    width: MIN_TOUCH_TARGET,
    height: MIN_TOUCH_TARGET,
  },
});
