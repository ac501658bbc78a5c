import type { ItemSummary } from '@tuckaway/contract';
import Share2 from 'lucide-react-native/icons/share-2';
import IconButton from '../../components/IconButton';
import { useModal } from '../../components/useModal';
import ShareLinkSheet from './ShareLinkSheet';

export default function ShareLinkButton({ item }: { item: ItemSummary }) {
  const sheet = useModal();
  return (
    <>
      <IconButton icon={Share2} label="Share link" onPress={sheet.open} />
      <ShareLinkSheet modal={sheet} item={item} />
    </>
  );
}
