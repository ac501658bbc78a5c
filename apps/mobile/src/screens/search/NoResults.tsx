import FunnelX from 'lucide-react-native/icons/funnel-x';
import SearchX from 'lucide-react-native/icons/search-x';
import type { ButtonAction } from '../../components/Button';
import EmptyState from '../../components/EmptyState';
import { formatCount } from '../../utils/formatCount';

interface Props {
  unfilteredCount: number | null;
  clearAction: ButtonAction | undefined;
  onReset: () => void;
}

export default function NoResults({
  unfilteredCount,
  clearAction,
  onReset,
}: Props) {
  if (!unfilteredCount) {
    return (
      <EmptyState
        icon={SearchX}
        message="Nothing matched. Try describing it differently."
        action={{ label: 'Start over', onPress: onReset }}
      />
    );
  }

  return (
    <EmptyState
      icon={FunnelX}
      title="Nothing with these filters"
      message={`${formatCount(unfilteredCount, 'save matches', 'saves match')} without them.`}
      action={clearAction}
    />
  );
}
