import Heart from 'lucide-react-native/icons/heart';
import Chip from '../../../components/Chip';
import { formatCount } from '../../../utils/formatCount';

interface Props {
  isLiked: boolean;
  count: number | undefined;
  onChange: (changes: { isLiked: boolean }) => void;
}

export default function LikedChip({ isLiked, count, onChange }: Props) {
  const hasCount = count !== undefined;
  return (
    <Chip
      label={hasCount ? `Liked · ${count.toLocaleString('en-US')}` : 'Liked'}
      accessibilityLabel={
        hasCount ? `Liked, ${formatCount(count, 'result')}` : 'Liked'
      }
      icon={Heart}
      isIconFilled={isLiked}
      isSelected={isLiked}
      onPress={() => onChange({ isLiked: !isLiked })}
    />
  );
}
