import Banner from '../../components/Banner';

export interface SignInFailure {
  message: string;
  onRetry: () => void;
}

export default function RetryBanner({ message, onRetry }: SignInFailure) {
  return (
    <Banner
      tone="error"
      message={message}
      actions={[{ label: 'Retry', onPress: onRetry }]}
    />
  );
}
