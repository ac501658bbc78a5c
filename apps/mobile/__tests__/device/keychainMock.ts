// Replaces react-native-keychain, which throws on import without its native module.
const credentialsByService = new Map();

export const ACCESSIBLE = {
  AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY:
    'AccessibleAfterFirstUnlockThisDeviceOnly',
};
export const STORAGE_TYPE = { AES_GCM_NO_AUTH: 'KeystoreAESGCM_NoAuth' };

export const setGenericPassword = jest.fn(
  async (username, password, { service }) =>
    credentialsByService.set(service, { username, password }),
);

export async function getGenericPassword({ service }) {
  return credentialsByService.get(service) ?? false;
}

export async function resetGenericPassword({ service }) {
  return credentialsByService.delete(service);
}
