import type { ImportProblem } from '@tuckaway/contract';
import { View } from 'react-native';
import Text from '../../components/Text';

interface Props {
  title: string;
  /** The first of `totalCount` problems. */
  problems: ImportProblem[];
  totalCount: number;
}

export default function ProblemList({ title, problems, totalCount }: Props) {
  if (problems.length === 0) return null;

  const omittedCount = totalCount - problems.length;
  return (
    <>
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
    </>
  );
}
