import { useNavigation } from '@react-navigation/native';
import type { Item } from '@tuckaway/contract';
import { useAccount } from '../../api/account';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Tag from '../../components/Tag';
import Text from '../../components/Text';

export default function SummaryCard({ item }: { item: Item }) {
  const navigation = useNavigation();
  const account = useAccount();

  if (item.summary) {
    return (
      <Card>
        <Text role="heading" variant="bodyStrong">
          Summary
        </Text>
        <Text variant="secondary" color="textMuted" selectable>
          {item.summary}
        </Text>
      </Card>
    );
  }
  if (!item.isSummarizable || account.data?.plan !== 'free') return null;

  return (
    <Card isPadded={false}>
      <ListRow
        title="Summary"
        subtitle="Get this long read in a few sentences."
        trailing={<Tag label="Pro" />}
        onPress={() => navigation.navigate('Upgrade', { reason: 'summary' })}
      />
    </Card>
  );
}
