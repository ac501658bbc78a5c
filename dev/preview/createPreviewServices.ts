import type { DeviceServices } from '../../apps/mobile/src/device/deviceServices';
import { createFakeBilling } from '../device/createFakeBilling';
import { createFakeCalendar } from '../device/createFakeCalendar';
import BrowserDateTimePicker from './device/BrowserDateTimePicker';
import BrowserPdfView from './device/BrowserPdfView';
import { camera } from './device/camera';
import { createBrowserFiles, saveToDisk } from './device/files';
import { createSimulatedShares } from './device/incomingShares';
import { createBrowserNotifications } from './device/notifications';
import { documentPicker, photoLibrary } from './device/pickers';
import { signIn } from './device/signIn';
import { applyQueryParameters, readApiUrl, tokenStorage } from './settings';

export async function createPreviewServices(): Promise<DeviceServices> {
  applyQueryParameters();

  return {
    appInfo: { apiUrl: readApiUrl(), version: 'Preview' },
    billing: createFakeBilling({ apiUrl: readApiUrl() }),
    calendar: createFakeCalendar(),
    camera,
    clipboard: {
      readText: () => navigator.clipboard.readText(),
      writeText: text => void navigator.clipboard.writeText(text),
    },
    documentPicker,
    files: await createBrowserFiles(),
    inAppBrowser: {
      openUrl(url) {
        window.open(url, '_blank', 'noopener');
        return Promise.resolve();
      },
    },
    incomingShares: createSimulatedShares(),
    notifications: createBrowserNotifications(),
    photoLibrary,
    randomIds: { createId: () => crypto.randomUUID() },
    shareExtension: null,
    shareSheet: {
      shareLink: ({ url }) => navigator.clipboard.writeText(url),
      shareFile: saveToDisk,
    },
    signIn,
    systemSettings: {
      openAppSettings() {
        window.alert('On a phone, this opens the system settings.');
        return Promise.resolve();
      },
    },
    tokenStorage,
    DateTimePicker: BrowserDateTimePicker,
    PdfView: BrowserPdfView,
  };
}
