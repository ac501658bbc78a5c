import type { ItemSummary } from '@tuckaway/contract';
import Link from 'lucide-react-native/icons/link';
import { useListShareLinksQuery } from '../../api/shareLinks';
import Banner from '../../components/Banner';
import { useModal } from '../../components/useModal';
import ShareLinkSheet from './ShareLinkSheet';

export default function SharedNotice({ item }: { item: ItemSummary }) {
  const sheet = useModal();
  const { currentData } = useListShareLinksQuery(item.id);

  if (!currentData?.shareLinks.length) return null;

  return (
    <>
      <Banner
        icon={Link}
        message="Shared with a link"
        actions={[{ label: 'Manage', onPress: sheet.open }]}
      />
      <ShareLinkSheet modal={sheet} item={item} />
    </>
  );
}
