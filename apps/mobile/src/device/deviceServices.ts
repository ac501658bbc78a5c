import { createContext, useContext, type ComponentType } from 'react';
import type { AppInfo } from './appInfo';
import type { Billing } from './billing';
import type { Calendar } from './calendar';
import type { Camera } from './camera';
import type { Clipboard } from './clipboard';
import type { DateTimePickerProps } from './dateTimePicker';
import type { DocumentPicker } from './documentPicker';
import type { Files } from './files';
import type { InAppBrowser } from './inAppBrowser';
import type { IncomingShares } from './incomingShares';
import type { Notifications } from './notifications';
import type { PdfViewProps } from './pdfView';
import type { PhotoLibrary } from './photoLibrary';
import type { RandomIds } from './randomIds';
import type { ShareExtension } from './shareExtension';
import type { ShareSheet } from './shareSheet';
import type { SignIn } from './signIn';
import type { SystemSettings } from './systemSettings';
import type { TokenStorage } from './tokenStorage';

/** Everything that needs native code. The entry point passes it to `App`. */
export interface DeviceServices {
  appInfo: AppInfo;
  billing: Billing;
  calendar: Calendar;
  camera: Camera;
  clipboard: Clipboard;
  documentPicker: DocumentPicker;
  files: Files;
  inAppBrowser: InAppBrowser;
  /** `null` on iOS. */
  incomingShares: IncomingShares | null;
  notifications: Notifications;
  photoLibrary: PhotoLibrary;
  randomIds: RandomIds;
  /** `null` except on iOS. */
  shareExtension: ShareExtension | null;
  shareSheet: ShareSheet;
  signIn: SignIn;
  systemSettings: SystemSettings;
  tokenStorage: TokenStorage;
  DateTimePicker: ComponentType<DateTimePickerProps>;
  PdfView: ComponentType<PdfViewProps>;
}

const DeviceServicesContext = createContext<DeviceServices | null>(null);

export const DeviceServicesProvider = DeviceServicesContext.Provider;

export function useDeviceServices(): DeviceServices {
  const services = useContext(DeviceServicesContext);
  if (!services) {
    throw new Error('useDeviceServices requires a DeviceServicesProvider.');
  }
  return services;
}
