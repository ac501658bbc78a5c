import type { ItemSummary } from '@tuckaway/contract';
import Heart from 'lucide-react-native/icons/heart';
import { updateItem } from '../items/itemActions';
import { useAppDispatch } from '../store/hooks';
import IconButton from './IconButton';

interface Props {
  item: ItemSummary;
}

export default function LikeButton({ item }: Props) {
  const dispatch = useAppDispatch();
  return (
    <IconButton
      icon={Heart}
      size={22}
      label={`${item.liked ? 'Unlike' : 'Like'} ${item.title}`}
      color={item.liked ? 'like' : 'textMuted'}
      isFilled={item.liked}
      onPress={() => dispatch(updateItem(item, { liked: !item.liked }))}
    />
  );
}
