import { Linking } from 'react-native';
import type { ButtonAction } from '../../components/Button';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  requestNotificationPermission,
  selectWasPermissionRequested,
} from './notificationState';

/** After a refusal, only the system settings can grant the permission. */
export function useEnableNotifications(): ButtonAction {
  const dispatch = useAppDispatch();
  return useAppSelector(selectWasPermissionRequested)
    ? { label: 'Open settings', onPress: () => void Linking.openSettings() }
    : {
        label: 'Turn on',
        onPress: () => void dispatch(requestNotificationPermission()),
      };
}
