import NetInfo from '@react-native-community/netinfo';
import { useEffect } from 'react';
import { setReachable } from '../store/connection';
import { useAppDispatch } from '../store/hooks';

/**
 * Reports the loss and the return of the network at once. While there is one,
 * each request reports whether the API responds.
 */
export function useReachability(): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    // NetInfo's own check, behind `isInternetReachable`, contacts Google.
    NetInfo.configure({ reachabilityShouldRun: () => false });

    let wasConnected = true;
    // Android also calls the listener when only the signal strength changes.
    return NetInfo.addEventListener(({ isConnected }) => {
      if (isConnected === null || isConnected === wasConnected) return;
      wasConnected = isConnected;
      dispatch(setReachable(isConnected));
    });
  }, [dispatch]);
}
