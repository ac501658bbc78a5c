import { Linking } from 'react-native';
import type { SystemSettings } from '../systemSettings';

export const systemSettings: SystemSettings = {
  openAppSettings: () => Linking.openSettings(),
};
