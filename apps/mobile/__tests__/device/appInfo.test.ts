import Config from 'react-native-config';
import { readAppInfo } from '../../src/device/native/appInfo';

jest.mock('react-native-config', () => ({}));
jest.mock('react-native-device-info', () => ({
  getVersion: () => '1.2.0',
  getBuildNumber: () => '7',
}));

it('reads the API URL without its trailing slash, and the version', () => {
  Config.API_URL = 'https://api.example/';

  expect(readAppInfo()).toEqual({
    apiUrl: 'https://api.example',
    version: '1.2.0 (7)',
  });
});

it('names the setting when the build has no API URL', () => {
  Config.API_URL = undefined;

  expect(readAppInfo).toThrow('API_URL');
});
