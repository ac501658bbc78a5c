import { Platform } from 'react-native';
import type { DeviceServices } from '../deviceServices';
import { readAppInfo } from './appInfo';
import { createBilling } from './billing';
import { calendar } from './calendar';
import { camera } from './camera';
import { clipboard } from './clipboard';
import DateTimePicker from './DateTimePicker';
import { documentPicker } from './documentPicker';
import { files } from './files';
import { inAppBrowser } from './inAppBrowser';
import { incomingShares } from './incomingShares';
import { createNotifications } from './notifications';
import PdfView from './PdfView';
import { photoLibrary } from './photoLibrary';
import { randomIds } from './randomIds';
import { createShareExtension } from './shareExtension';
import { shareSheet } from './shareSheet';
import { signIn } from './signIn';
import { systemSettings } from './systemSettings';
import { tokenStorage } from './tokenStorage';

const appInfo = readAppInfo();
const isIos = Platform.OS === 'ios';

export const nativeServices: DeviceServices = {
  appInfo,
  billing: createBilling(),
  calendar,
  camera,
  clipboard,
  documentPicker,
  files,
  inAppBrowser,
  incomingShares: isIos ? null : incomingShares,
  notifications: createNotifications(),
  photoLibrary,
  randomIds,
  shareExtension: isIos ? createShareExtension(appInfo.apiUrl) : null,
  shareSheet,
  signIn,
  systemSettings,
  tokenStorage,
  DateTimePicker,
  PdfView,
};
