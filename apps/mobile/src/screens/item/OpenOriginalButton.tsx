import type { Item } from '@tuckaway/contract';
import ExternalLink from 'lucide-react-native/icons/external-link';
import Button from '../../components/Button';
import { useOpenLink } from '../../components/useOpenLink';
import { useFileActions } from './itemFile';

export default function OpenOriginalButton({ item }: { item: Item }) {
  const openLink = useOpenLink();
  const { openFile, isDownloading } = useFileActions(item);
  const { url, fileRef } = item;
  if (!url && !fileRef) return null;

  return (
    <Button
      icon={ExternalLink}
      label="Open original"
      isLoading={isDownloading}
      onPress={url ? () => openLink(url) : openFile}
    />
  );
}
