import { createNativeStackNavigator } from '@react-navigation/native-stack';
import EmailAddressScreen from '../screens/signIn/EmailAddressScreen';
import EmailCodeScreen from '../screens/signIn/EmailCodeScreen';
import WelcomeScreen from '../screens/signIn/WelcomeScreen';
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
        </>
      ) : (
        <>
          <Stack.Screen name="Welcome" component={WelcomeScreen} />
          <Stack.Screen name="EmailAddress" component={EmailAddressScreen} />
          <Stack.Screen name="EmailCode" component={EmailCodeScreen} />
        </>
      )}
    </Stack.Navigator>
  );
}
