import type { ButtonAction } from '../../components/Button';
import { useDeviceServices } from '../../device/deviceServices';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  requestNotificationPermission,
  selectWasPermissionRequested,
} from './notificationState';

/** After a refusal, only the system settings can grant the permission. */
export function useEnableNotifications(): ButtonAction {
  const { notifications } = useDeviceServices();
  const dispatch = useAppDispatch();
  return useAppSelector(selectWasPermissionRequested)
    ? {
        label: 'Open settings',
        onPress: () => void notifications.openSettings(),
      }
    : {
        label: 'Turn on',
        onPress: () => void dispatch(requestNotificationPermission()),
      };
}
