import Config from 'react-native-config';
import { getBuildNumber, getVersion } from 'react-native-device-info';
import type { AppInfo } from '../appInfo';

export function readAppInfo(): AppInfo {
  if (!Config.API_URL) {
    throw new Error(
      'API_URL was not set when the app was built. See docs/phone-builds.md.',
    );
  }
  return {
    apiUrl: Config.API_URL.replace(/\/$/, ''),
    version: `${getVersion()} (${getBuildNumber()})`,
  };
}
