import type { SessionResponse, User } from '@tuckaway/contract';
import { Image } from 'expo-image';
import { api } from '../api/baseApi';
import { createAuthorizationHeaders } from '../api/httpClient';
import { loadOutbox } from '../offline/outboxActions';
import { cacheUser, selectUser } from '../store/accountCache';
import { showSnackbar } from '../store/snackbar';
import type { AppThunk } from '../store/types';
import { clearSession, selectSession, setSession } from './session';
import {
  deleteSessionUser,
  readSessionUser,
  writeSessionUser,
} from './sessionUserStorage';

function activateSession({
  token,
  user,
}: SessionResponse): AppThunk<Promise<void>> {
  return async (dispatch, getState) => {
    if (selectUser(getState())?.id !== user.id) {
      // The cache is empty, or the app closed before a sign-out had cleared it.
      dispatch(clearSession());
      dispatch(api.util.resetApiState());
      dispatch(cacheUser(user));
    }
    dispatch(setSession({ token, userId: user.id }));
    await dispatch(loadOutbox());
  };
}

/** Signs in with the response of any sign-in method. */
export function startSession(
  response: SessionResponse,
): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services }) => {
    await writeSessionUser(response);
    await services.tokenStorage.writeToken(response.token);
    await dispatch(activateSession(response));
  };
}

/** Resumes the session whose token is in the keychain. Never rejects. */
export function restoreSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, httpClient }) => {
    try {
      const token = await services.tokenStorage.readToken();
      if (!token) return;

      const storedUser = await readSessionUser(token);
      if (storedUser) {
        await dispatch(activateSession({ token, user: storedUser }));
        return;
      }
      // The iOS keychain survives a reinstall, and the app's storage does not.
      const { data: user } = await httpClient.get<User>('/v1/me', {
        headers: createAuthorizationHeaders(token),
      });
      await dispatch(startSession({ token, user }));
    } catch {
      dispatch(showSnackbar({ text: 'Sign in again to continue.' }));
    }
  };
}

/** Removes the account's data from the device, except for its outbox and drafts. */
export function endSession(): AppThunk<Promise<void>> {
  return async (dispatch, _getState, { services, flushCache }) => {
    dispatch(clearSession());
    dispatch(api.util.resetApiState());
    await Promise.allSettled([
      services.tokenStorage.deleteToken(),
      deleteSessionUser(),
      flushCache(),
      services.files.deleteDownloads(),
      Image.clearDiskCache(),
      Image.clearMemoryCache(),
    ]);
  };
}

export function signOut(): AppThunk<Promise<void>> {
  return async (dispatch, getState, { httpClient }) => {
    const session = selectSession(getState());
    if (!session) return;
    // The device signs out even when the server cannot be told.
    await Promise.allSettled([
      dispatch(endSession()),
      httpClient.delete('/v1/auth/session', {
        headers: createAuthorizationHeaders(session.token),
      }),
    ]);
  };
}
