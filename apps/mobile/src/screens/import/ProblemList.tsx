import type { ImportProblem } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Text from '../../components/Text';
import { spacing, useStyles, type Palette } from '../../theme';

interface Props {
  title: string;
  /** The first of `totalCount` problems. */
  problems: ImportProblem[];
  totalCount: number;
}

export default function ProblemList({ title, problems, totalCount }: Props) {
  const styles = useStyles(createStyles);
  if (problems.length === 0) return null;

  const omittedCount = totalCount - problems.length;
  return (
    <Card style={styles.card}>
      <Text role="heading" variant="label" color="textMuted">
        {title}
      </Text>
      {problems.map(({ location, label, reason }, index) => (
        <View key={index} accessible>
          {label ? (
            <Text variant="bodyStrong" numberOfLines={2}>
              {label}
            </Text>
          ) : null}
          <Text variant="secondary" color="textMuted">
            {location}: {reason}
          </Text>
        </View>
      ))}
      {omittedCount > 0 && (
        <Text variant="secondary" color="textMuted">
          And {omittedCount.toLocaleString('en-US')} more.
        </Text>
      )}
    </Card>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    card: { gap: spacing.md, backgroundColor: colors.background },
  });
