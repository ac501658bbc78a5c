import { randomUUID } from 'node:crypto';
import { View } from 'react-native';
import type { DateTimePickerProps } from '../../apps/mobile/src/device/dateTimePicker';
import type { DeviceServices } from '../../apps/mobile/src/device/deviceServices';
import { createFakeBilling } from './createFakeBilling';
import { createFakeCalendar } from './createFakeCalendar';
import { createFakeCamera } from './createFakeCamera';
import { createFakeClipboard } from './createFakeClipboard';
import { createFakeDocumentPicker } from './createFakeDocumentPicker';
import { createFakeFiles } from './createFakeFiles';
import { createFakeInAppBrowser } from './createFakeInAppBrowser';
import { createFakeIncomingShares } from './createFakeIncomingShares';
import { createFakeNotifications } from './createFakeNotifications';
import { createFakePhotoLibrary } from './createFakePhotoLibrary';
import { createFakeShareExtension } from './createFakeShareExtension';
import { createFakeShareSheet } from './createFakeShareSheet';
import { createFakeSignIn } from './createFakeSignIn';
import { createFakeSystemSettings } from './createFakeSystemSettings';
import { createFakeTokenStorage } from './createFakeTokenStorage';

/** A test picks a date with `fireEvent(picker, 'confirm', date)`. */
function FakeDateTimePicker({ isVisible }: DateTimePickerProps) {
  return isVisible ? <View testID="date-time-picker" /> : null;
}

function FakePdfView() {
  return <View testID="pdf-view" />;
}

/** An in-memory device, for tests that run in Node. */
export function createFakeDeviceServices(options: {
  apiUrl: string;
  token?: string;
}) {
  return {
    appInfo: { apiUrl: options.apiUrl, version: '1.0.0 (1)' },
    billing: createFakeBilling({ apiUrl: options.apiUrl }),
    calendar: createFakeCalendar(),
    camera: createFakeCamera(),
    clipboard: createFakeClipboard(),
    documentPicker: createFakeDocumentPicker(),
    files: createFakeFiles(),
    inAppBrowser: createFakeInAppBrowser(),
    incomingShares: createFakeIncomingShares(),
    notifications: createFakeNotifications(),
    photoLibrary: createFakePhotoLibrary(),
    randomIds: { createId: () => randomUUID() },
    shareExtension: createFakeShareExtension(),
    shareSheet: createFakeShareSheet(),
    signIn: createFakeSignIn(),
    systemSettings: createFakeSystemSettings(),
    tokenStorage: createFakeTokenStorage(options.token),
    DateTimePicker: FakeDateTimePicker,
    PdfView: FakePdfView,
  } satisfies DeviceServices;
}
