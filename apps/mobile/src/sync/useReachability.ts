import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { useDeviceServices } from '../device/deviceServices';
import { setReachable } from '../store/connection';
import { useAppDispatch } from '../store/hooks';

/** Reports NetInfo's view of the API to the store, in addition to each request's. */
export function useReachability(): void {
  const dispatch = useAppDispatch();
  const { apiUrl } = useDeviceServices().appInfo;

  useEffect(() => {
    NetInfo.configure({
      reachabilityUrl: `${apiUrl}/health`,
      reachabilityTest: response => Promise.resolve(response.ok),
      // Android's own check says nothing about the API.
      useNativeReachability: false,
    });
    return NetInfo.addEventListener(({ isInternetReachable }) => {
      // The value is unset while a check is running.
      if (typeof isInternetReachable === 'boolean')
        dispatch(setReachable(isInternetReachable));
    });
  }, [apiUrl, dispatch]);
}
