import type { NavigatorScreenParams } from '@react-navigation/native';
import type { NativeStackScreenProps } from '@react-navigation/native-stack';
import type { SignInAttempt } from '@tuckaway/contract';
import type { CameraPosition } from '../device/camera';
import type { ProviderFailure } from '../session/providerSignIn';

export type UpgradeReason =
  | 'saveLimit'
  | 'importLimit'
  | 'categoryLimit'
  | 'subcategoryLimit'
  | 'agentLimit'
  | 'summary'
  | 'chatReminder';

export type TabParamList = {
  Home: undefined;
  Search: { text?: string; spaceId?: string } | undefined;
  Spaces: undefined;
  Settings: undefined;
};

export type RootStackParamList = {
  Welcome: { failure?: ProviderFailure } | undefined;
  EmailAddress: undefined;
  EmailCode: { email: string };
  GoogleSignIn: { attempt: SignInAttempt };

  Tabs: NavigatorScreenParams<TabParamList> | undefined;
  AddEmail: undefined;
  AddEmailCode: { email: string };
  AddLink: { spaceId?: string };
  AddNote: { spaceId?: string };
  AllCategories: { spaceId: string };
  Camera: { spaceId?: string; positions: CameraPosition[] };
  BrowserExtension: undefined;
  Category: { categoryId: string };
  DeleteAccount: undefined;
  EditItem: { itemId: string };
  Export: undefined;
  FileViewer: { itemId: string };
  Import: undefined;
  Item: { itemId: string };
  JoinSpace: { token: string };
  Notifications: undefined;
  Plan: undefined;
  Privacy: undefined;
  Reader: { itemId: string; field: 'body' | 'ocrText' | 'pageText' };
  /** With `reminderId`, that reminder's sheet opens. */
  Reminders: { reminderId: string } | undefined;
  SaveFromChat: undefined;
  SharedItem: { slug: string };
  SortingRules: undefined;
  Space: { spaceId: string };
  SpaceMembers: { spaceId: string };
  Upgrade: { reason?: UpgradeReason } | undefined;
};

export type RootRoute = {
  [Name in keyof RootStackParamList]: {
    name: Name;
    params: RootStackParamList[Name];
  };
}[keyof RootStackParamList];

export type RootScreenProps<Name extends keyof RootStackParamList> =
  NativeStackScreenProps<RootStackParamList, Name>;
