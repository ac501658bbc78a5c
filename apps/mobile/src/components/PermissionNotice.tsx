import { Linking } from 'react-native';
import Banner from './Banner';

/** Explains a denied permission, which only the system settings can grant. */
export default function PermissionNotice({ message }: { message: string }) {
  return (
    <Banner
      tone="warning"
      message={message}
      actions={[
        { label: 'Open settings', onPress: () => void Linking.openSettings() },
      ]}
    />
  );
}
