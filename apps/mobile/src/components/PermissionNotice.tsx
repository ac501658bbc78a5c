import { useDeviceServices } from '../device/deviceServices';
import Banner from './Banner';

/** Explains a denied permission, which only the system settings can grant. */
export default function PermissionNotice({ message }: { message: string }) {
  const { systemSettings } = useDeviceServices();

  return (
    <Banner
      tone="warning"
      message={message}
      actions={[
        {
          label: 'Open settings',
          onPress: () => void systemSettings.openAppSettings(),
        },
      ]}
    />
  );
}
