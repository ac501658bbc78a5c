import { StyleSheet, View } from 'react-native';
import {
  radii,
  spacing,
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
  segmentCount?: number;
}

function toPercentage(fraction: number): number {
  return Math.round(Math.min(Math.max(fraction, 0), 1) * 100);
}

export default function ProgressBar({
  label,
  value,
  max,
  color = 'primary',
  segmentCount = 1,
}: Props) {
  const backgroundColor = useColors()[color];
  const styles = useStyles(createStyles);
  const fraction = max > 0 ? value / max : 0;
  const segmentPercentages = Array.from({ length: segmentCount }, (_, index) =>
    toPercentage(fraction * segmentCount - index),
  );

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={toPercentage(fraction)}
      style={styles.bar}
    >
      {segmentPercentages.map((percentage, index) => (
        <View key={index} style={styles.segment}>
          <View
            style={[styles.fill, { width: `${percentage}%`, backgroundColor }]}
          />
        </View>
      ))}
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    bar: { flexDirection: 'row', gap: spacing.xs },
    segment: {
      flex: 1,
      height: 6,
      borderRadius: radii.full,
      backgroundColor: colors.surfaceVariant,
    },
    fill: { height: '100%', borderRadius: radii.full },
  });
