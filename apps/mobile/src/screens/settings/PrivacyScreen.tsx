import EyeOff from 'lucide-react-native/icons/eye-off';
import GlobeLock from 'lucide-react-native/icons/globe-lock';
import Lock from 'lucide-react-native/icons/lock';
import Server from 'lucide-react-native/icons/server';
import Users from 'lucide-react-native/icons/users';
import Card from '../../components/Card';
import InfoRow from '../../components/InfoRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import LegalLinks from '../upgrade/LegalLinks';

const STATEMENTS = [
  {
    icon: Lock,
    tint: 'green',
    title: 'Encrypted',
    subtitle:
      'Your saves are encrypted on their way to Tuckaway and where they are stored.',
  },
  {
    icon: EyeOff,
    tint: 'purple',
    title: 'No ads, no tracking',
    subtitle: "Tuckaway shows no ads and doesn't follow you across other apps.",
  },
  {
    icon: GlobeLock,
    tint: 'blue',
    title: 'No browsing history',
    subtitle: 'Tuckaway sees only the pages that you choose to save.',
  },
  {
    icon: Server,
    tint: 'orange',
    title: 'Sorted in-house',
    subtitle:
      "Your saves are read and sorted on Tuckaway's own servers, never by an outside AI service.",
  },
  {
    icon: Users,
    tint: 'yellow',
    title: 'Private until you share',
    subtitle:
      'Other people see a save only if it is in a shared Space, or if you share a link to it.',
  },
] as const;

export default function PrivacyScreen() {
  return (
    <Screen header={<ScreenHeader title="Privacy" />}>
      {STATEMENTS.map(statement => (
        <Card key={statement.title} isPadded={false}>
          <InfoRow {...statement} />
        </Card>
      ))}
      <LegalLinks />
    </Screen>
  );
}
