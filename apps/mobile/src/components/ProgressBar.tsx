import { StyleSheet, View } from 'react-native';
import {
  radii,
  useColors,
  useStyles,
  type ColorName,
  type Palette,
} from '../theme';

interface Props {
  /** The accessible name. */
  label: string;
  value: number;
  max: number;
  color?: ColorName;
}

export default function ProgressBar({
  label,
  value,
  max,
  color = 'primary',
}: Props) {
  const colors = useColors();
  const styles = useStyles(createStyles);
  const percentage =
    max > 0 ? Math.min(100, Math.round((value / max) * 100)) : 0;

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percentage}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percentage}%`, backgroundColor: colors[color] },
        ]}
      />
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    track: {
      height: 6,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceVariant,
    },
    fill: { height: '100%', borderRadius: radii.full },
  });
