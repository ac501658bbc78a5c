import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import Download from 'lucide-react-native/icons/download';
import FileUp from 'lucide-react-native/icons/file-up';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Route from 'lucide-react-native/icons/route';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';
import { useAccount } from '../../api/account';
import { brandGlyphs } from '../../components/brandGlyphs';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import { useDeviceServices } from '../../device/deviceServices';
import { spacing } from '../../theme';
import AccountCard from './AccountCard';
import SignOutRow from './SignOutRow';

export default function SettingsScreen() {
  const navigation = useNavigation();
  const { appInfo } = useDeviceServices();
  const user = useAccount().data;

  return (
    <Screen header={<ScreenHeader variant="tab" title="Settings" />}>
      {user && <AccountCard user={user} />}

      <SectionHeader title="Saving" />
      <Card isPadded={false}>
        <ListRow
          icon={MessageCircle}
          title="Save from chat"
          subtitle="WhatsApp and Telegram"
          onPress={() => navigation.navigate('SaveFromChat')}
        />
        <ListRow
          icon={brandGlyphs.chrome}
          title="Browser extension"
          subtitle="Save and search from Chrome"
          onPress={() => navigation.navigate('BrowserExtension')}
        />
      </Card>

      <SectionHeader title="Sorting" />
      <Card isPadded={false}>
        {user && (
          <ListRow
            icon={LayoutGrid}
            title="Categories"
            onPress={() =>
              navigation.navigate('AllCategories', {
                spaceId: user.personalSpaceId,
              })
            }
          />
        )}
        <ListRow
          icon={Route}
          title="Sorting rules"
          onPress={() => navigation.navigate('SortingRules')}
        />
      </Card>

      <SectionHeader title="Your data" />
      <Card isPadded={false}>
        <ListRow
          icon={FileUp}
          title="Import"
          onPress={() => navigation.navigate('Import')}
        />
        <ListRow
          icon={Download}
          title="Export"
          onPress={() => navigation.navigate('Export')}
        />
      </Card>

      <SectionHeader title="Account" />
      <Card isPadded={false}>
        <ListRow
          icon={Bell}
          title="Notifications"
          onPress={() => navigation.navigate('Notifications')}
        />
        <ListRow
          icon={ShieldCheck}
          title="Privacy"
          onPress={() => navigation.navigate('Privacy')}
        />
        <SignOutRow />
        <ListRow
          icon={Trash2}
          title="Delete account"
          isDestructive
          onPress={() => navigation.navigate('DeleteAccount')}
        />
      </Card>

      <Text
        variant="captionStrong"
        color="textMuted"
        align="center"
        style={styles.version}
      >
        Tuckaway {appInfo.version}
      </Text>
      <Text variant="caption" color="textMuted" align="center">
        {'Icons by Lucide.\nBrand marks by Font Awesome, CC BY 4.0.'}
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  version: { marginTop: spacing.lg },
});
