import NativeClipboard from '@react-native-clipboard/clipboard';
import { openBrowserAsync } from 'expo-web-browser';
import { Linking } from 'react-native';
import Share from 'react-native-share';
import { clipboard } from '../../src/device/native/clipboard';
import { inAppBrowser } from '../../src/device/native/inAppBrowser';
import { randomIds } from '../../src/device/native/randomIds';
import { shareSheet } from '../../src/device/native/shareSheet';
import { systemSettings } from '../../src/device/native/systemSettings';

jest.mock('@react-native-clipboard/clipboard', () => ({
  getString: async () => 'Copied text',
  setString: jest.fn(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => 'native-uuid' }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));
jest.mock('react-native-share', () => ({ open: jest.fn() }));

it('creates ids with the system’s random generator', () => {
  expect(randomIds.createId()).toBe('native-uuid');
});

it('reads the clipboard', async () => {
  expect(await clipboard.readText()).toBe('Copied text');
});

it('writes to the clipboard', () => {
  clipboard.writeText('K7QM-4XPD');

  expect(NativeClipboard.setString).toHaveBeenCalledWith('K7QM-4XPD');
});

it('opens a typed URL in its normalized form, inside the app’s own task', async () => {
  await inAppBrowser.openUrl('HTTPS://news.example/café menu');

  expect(openBrowserAsync).toHaveBeenCalledWith(
    'https://news.example/caf%C3%A9%20menu',
    expect.objectContaining({ createTask: false }),
  );
});

it('shares a link without treating a cancellation as an error', async () => {
  await shareSheet.shareLink({ url: 'https://a.example/s/1', title: 'Soup' });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'https://a.example/s/1',
    title: 'Soup',
    subject: 'Soup',
    failOnCancel: false,
  });
});

it('shares a file with its type', async () => {
  await shareSheet.shareFile({
    uri: 'file:///a.pdf',
    mimeType: 'application/pdf',
  });

  expect(Share.open).toHaveBeenLastCalledWith({
    url: 'file:///a.pdf',
    type: 'application/pdf',
    failOnCancel: false,
  });
});

it('opens the app’s page in the system settings', async () => {
  await systemSettings.openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});
