import { createAsyncStorage } from '@react-native-async-storage/async-storage';
import type { SessionResponse, User } from '@tuckaway/contract';

// Identifies the account of the keychain's token when the app starts offline.
const openStorage = () => createAsyncStorage('session');

/** Enough characters to tell two tokens apart, and too few to use one. */
const TOKEN_SUFFIX_LENGTH = 8;

function getKey(token: string): string {
  return `user:${token.slice(-TOKEN_SUFFIX_LENGTH)}`;
}

export async function readSessionUser(token: string): Promise<User | null> {
  const json = await openStorage().getItem(getKey(token));
  return json ? (JSON.parse(json) as User) : null;
}

export function writeSessionUser({
  token,
  user,
}: SessionResponse): Promise<void> {
  return openStorage().setItem(getKey(token), JSON.stringify(user));
}

export function deleteSessionUser(): Promise<void> {
  return openStorage().clear();
}
