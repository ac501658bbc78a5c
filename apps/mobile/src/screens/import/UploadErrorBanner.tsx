import { useNavigation } from '@react-navigation/native';
import { useAccount } from '../../api/account';
import type { RequestError } from '../../api/requestError';
import Banner from '../../components/Banner';

interface Props {
  error: RequestError;
  onRetry: () => void;
}

export default function UploadErrorBanner({
  error: { code, message },
  onRetry,
}: Props) {
  const navigation = useNavigation();
  const plan = useAccount().data?.plan;

  if (code !== 'save_limit_reached') {
    const isFileRefused =
      code === 'invalid_request' || code === 'payload_too_large';
    return (
      <Banner
        tone="error"
        message={message}
        actions={isFileRefused ? [] : [{ label: 'Retry', onPress: onRetry }]}
      />
    );
  }
  if (plan === 'pro') {
    return (
      <Banner
        message="With Pro, there's room for this file."
        actions={[{ label: 'Import now', onPress: onRetry }]}
      />
    );
  }

  const openUpgrade = () =>
    navigation.navigate('Upgrade', { reason: 'importLimit' });
  return (
    <Banner
      tone="warning"
      message={message}
      actions={[{ label: 'Upgrade', onPress: openUpgrade }]}
    />
  );
}
