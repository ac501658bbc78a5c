import { StyleSheet, View } from 'react-native';
import { MIN_TOUCH_TARGET, spacing } from '../theme';
import Button, { type ButtonAction } from './Button';
import Card from './Card';
import ProgressBar from './ProgressBar';
import Text from './Text';

const MAX_SEGMENT_COUNT = 10;

interface Props {
  count: number;
  /** `null` means unlimited, which has no bar. */
  limit: number | null;
  unit: string;
  footnote?: string;
  action?: ButtonAction;
}

export default function UsageMeter({
  count,
  limit,
  unit,
  footnote,
  action,
}: Props) {
  return (
    <Card style={[styles.card, limit === null && styles.cardWithoutBar]}>
      <View>
        <View style={styles.header}>
          <Text variant="secondary" color="textMuted" style={styles.label}>
            <Text variant="label">
              {limit === null ? count : `${count} / ${limit}`}
            </Text>{' '}
            {unit}
          </Text>
          {action && (
            <Button variant="text" style={styles.action} {...action} />
          )}
        </View>
        {limit !== null && (
          <ProgressBar
            label={unit}
            value={count}
            max={limit}
            segmentCount={limit <= MAX_SEGMENT_COUNT ? limit : 1}
            color={count >= limit ? 'error' : 'primary'}
          />
        )}
      </View>
      {footnote ? (
        <Text variant="caption" color="textMuted">
          {footnote}
        </Text>
      ) : null}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: 0 },
  cardWithoutBar: { gap: 0 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: MIN_TOUCH_TARGET,
  },
  label: { flex: 1, paddingVertical: spacing.md },
  action: { marginRight: -spacing.sm },
});
