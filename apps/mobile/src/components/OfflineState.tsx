import CloudOff from 'lucide-react-native/icons/cloud-off';
import EmptyState from './EmptyState';

interface Props {
  onRetry: () => void;
}

export default function OfflineState({ onRetry }: Props) {
  return (
    <EmptyState
      icon={CloudOff}
      tint="yellow"
      title="You're offline"
      message="This will load by itself as soon as Tuckaway can connect again."
      action={{ label: 'Retry', onPress: onRetry }}
    />
  );
}
