import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EmptyState from './EmptyState';

interface Props {
  message: string;
  onRetry: () => void;
}

export default function ErrorState({ message, onRetry }: Props) {
  return (
    <EmptyState
      icon={CircleAlert}
      tint="red"
      title="That didn't load"
      message={message}
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
