import { useMemo } from 'react';
import { useDeviceServices } from '../device/deviceServices';
import { selectSession } from '../session/session';
import { useAppSelector } from '../store/hooks';
import { createAuthorizationHeaders } from './httpClient';

interface AuthenticatedSource {
  uri: string;
  headers: Record<string, string>;
}

/** Returns the image source for an API `path`, such as `thumbnailPath`. */
export function useAuthenticatedSource(
  path: string | null | undefined,
): AuthenticatedSource | undefined {
  const { apiUrl } = useDeviceServices().appInfo;
  const session = useAppSelector(selectSession);

  return useMemo(() => {
    if (!path || !session) return undefined;
    return {
      uri: apiUrl + path,
      headers: createAuthorizationHeaders(session.token),
    };
  }, [apiUrl, path, session]);
}
