import { ActivityIndicator, StyleSheet } from 'react-native';
import { MIN_TOUCH_TARGET, useColors, type ColorName } from '../theme';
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
  isLoading?: boolean;
  isDisabled?: boolean;
}

export default function IconButton({
  label,
  onPress,
  isLoading = false,
  isDisabled = false,
  ...iconProps
}: Props) {
  const colors = useColors();
  return (
    <Touchable
      aria-label={label}
      aria-busy={isLoading}
      disabled={isDisabled || isLoading}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isLoading ? (
        <ActivityIndicator color={colors.primary} />
      ) : (
        <Icon {...iconProps} />
      )}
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
