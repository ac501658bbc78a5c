import { useNavigation } from '@react-navigation/native';
import type { Space } from '@tuckaway/contract';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Download from 'lucide-react-native/icons/download';
import Trash2 from 'lucide-react-native/icons/trash-2';
import Users from 'lucide-react-native/icons/users';
import { useSpaces } from '../../api/spaces';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import InfoRow from '../../components/InfoRow';
import ListRow from '../../components/ListRow';
import { useStoreName } from '../upgrade/useStoreName';

function describeOwnedSpaces(spaces: Space[] = []): string {
  const sentences = spaces
    .filter(space => space.role === 'owner' && !space.isPersonal)
    .map(({ name, memberCount }) =>
      memberCount > 1
        ? `“${name}” goes to the editor who joined first.`
        : `“${name}” has no editors, so it is deleted.`,
    );
  return sentences.length > 0
    ? sentences.join('\n')
    : 'Each goes to the editor who joined first, or is deleted if it has none.';
}

export default function DeletionConsequences() {
  const navigation = useNavigation();
  const spaces = useSpaces().data;
  const storeName = useStoreName();

  return (
    <Card isPadded={false}>
      <InfoRow
        icon={Trash2}
        tint="red"
        title="Your saves are removed"
        subtitle="Also from shared Spaces. So are your files, categories, reminders, share links and chat connections."
      />
      <ListRow
        leading={<IconTile icon={CreditCard} tint="yellow" />}
        title="Cancel Pro separately"
        subtitle={`If you subscribe, cancel in ${storeName}, or it keeps charging you.`}
        onPress={() => navigation.navigate('Plan')}
      />
      <InfoRow
        icon={Users}
        tint="blue"
        title="Spaces you own"
        subtitle={describeOwnedSpaces(spaces)}
      />
      <ListRow
        leading={<IconTile icon={Download} />}
        title="Export first"
        subtitle="Keep a copy of your saves and files."
        onPress={() => navigation.navigate('Export')}
      />
    </Card>
  );
}
