import { createNativeStackNavigator } from '@react-navigation/native-stack';
import AddLinkScreen from '../screens/add/AddLinkScreen';
import AddNoteScreen from '../screens/add/AddNoteScreen';
import CameraScreen from '../screens/add/CameraScreen';
import AllCategoriesScreen from '../screens/category/AllCategoriesScreen';
import CategoryScreen from '../screens/category/CategoryScreen';
import SaveFromChatScreen from '../screens/channels/SaveFromChatScreen';
import ExportScreen from '../screens/export/ExportScreen';
import ImportScreen from '../screens/import/ImportScreen';
import BrowserExtensionScreen from '../screens/extension/BrowserExtensionScreen';
import EditItemScreen from '../screens/item/EditItemScreen';
import FileViewerScreen from '../screens/item/FileViewerScreen';
import ItemScreen from '../screens/item/ItemScreen';
import ReaderScreen from '../screens/item/ReaderScreen';
import NotificationsScreen from '../screens/reminders/NotificationsScreen';
import RemindersScreen from '../screens/reminders/RemindersScreen';
import DeleteAccountScreen from '../screens/settings/DeleteAccountScreen';
import PlanScreen from '../screens/settings/PlanScreen';
import PrivacyScreen from '../screens/settings/PrivacyScreen';
import SortingRulesScreen from '../screens/settings/SortingRulesScreen';
import SharedItemScreen from '../screens/sharing/SharedItemScreen';
import AddEmailCodeScreen from '../screens/signIn/AddEmailCodeScreen';
import AddEmailScreen from '../screens/signIn/AddEmailScreen';
import EmailAddressScreen from '../screens/signIn/EmailAddressScreen';
import EmailCodeScreen from '../screens/signIn/EmailCodeScreen';
import GoogleSignInScreen from '../screens/signIn/GoogleSignInScreen';
import WelcomeScreen from '../screens/signIn/WelcomeScreen';
import JoinSpaceScreen from '../screens/spaces/JoinSpaceScreen';
import MembersScreen from '../screens/spaces/MembersScreen';
import SpaceScreen from '../screens/spaces/SpaceScreen';
import UpgradeScreen from '../screens/upgrade/UpgradeScreen';
import { selectSession } from '../session/session';
import { useAppSelector } from '../store/hooks';
import TabNavigator from './TabNavigator';
import type { RootStackParamList } from './types';

const Stack = createNativeStackNavigator<RootStackParamList>();

type RootStack = typeof Stack;

// Gives `useNavigation()` the routes of this stack.
declare module '@react-navigation/core' {
  interface RootNavigator extends RootStack {}
}

export default function RootNavigator() {
  const session = useAppSelector(selectSession);

  return (
    <Stack.Navigator screenOptions={{ headerShown: false }}>
      {session ? (
        <>
          <Stack.Screen name="Tabs" component={TabNavigator} />
          <Stack.Screen name="AddEmail" component={AddEmailScreen} />
          <Stack.Screen name="AddEmailCode" component={AddEmailCodeScreen} />
          <Stack.Screen name="AllCategories" component={AllCategoriesScreen} />
          <Stack.Screen
            name="BrowserExtension"
            component={BrowserExtensionScreen}
          />
          <Stack.Screen name="Category" component={CategoryScreen} />
          <Stack.Screen name="DeleteAccount" component={DeleteAccountScreen} />
          <Stack.Screen name="EditItem" component={EditItemScreen} />
          <Stack.Screen name="Export" component={ExportScreen} />
          <Stack.Screen name="FileViewer" component={FileViewerScreen} />
          <Stack.Screen name="Import" component={ImportScreen} />
          <Stack.Screen name="Item" component={ItemScreen} />
          <Stack.Screen name="JoinSpace" component={JoinSpaceScreen} />
          <Stack.Screen name="Notifications" component={NotificationsScreen} />
          <Stack.Screen name="Plan" component={PlanScreen} />
          <Stack.Screen name="Privacy" component={PrivacyScreen} />
          <Stack.Screen name="Reader" component={ReaderScreen} />
          <Stack.Screen name="Reminders" component={RemindersScreen} />
          <Stack.Screen name="SaveFromChat" component={SaveFromChatScreen} />
          <Stack.Screen name="SharedItem" component={SharedItemScreen} />
          <Stack.Screen name="SortingRules" component={SortingRulesScreen} />
          <Stack.Screen name="Space" component={SpaceScreen} />
          <Stack.Screen name="SpaceMembers" component={MembersScreen} />
          <Stack.Screen name="Upgrade" component={UpgradeScreen} />
          <Stack.Group screenOptions={{ animation: 'slide_from_bottom' }}>
            <Stack.Screen name="AddLink" component={AddLinkScreen} />
            <Stack.Screen name="AddNote" component={AddNoteScreen} />
            <Stack.Screen name="Camera" component={CameraScreen} />
          </Stack.Group>
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
          <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
          <Stack.Screen name="GoogleSignIn" component={GoogleSignInScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
