import * as Keychain from 'react-native-keychain';
import { tokenStorage } from '../../src/device/native/tokenStorage';

jest.mock('react-native-keychain', () => require('./keychainMock'));

beforeEach(() => tokenStorage.writeToken('token-1'));

it('reads the token that was written', async () => {
  expect(await tokenStorage.readToken()).toBe('token-1');
});

it('reads null after the token is deleted', async () => {
  await tokenStorage.deleteToken();

  expect(await tokenStorage.readToken()).toBeNull();
});

it('keeps the token on this device, without a biometric prompt', () => {
  expect(Keychain.setGenericPassword).toHaveBeenLastCalledWith(
    expect.any(String),
    'token-1',
    expect.objectContaining({
      accessible: 'AccessibleAfterFirstUnlockThisDeviceOnly',
      storage: 'KeystoreAESGCM_NoAuth',
    }),
  );
});
