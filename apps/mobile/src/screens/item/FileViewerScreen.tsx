import type { Item } from '@tuckaway/contract';
import FileUp from 'lucide-react-native/icons/file-up';
import FallbackScreen from '../../components/FallbackScreen';
import IconButton from '../../components/IconButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useItem } from '../../items/useItem';
import type { RootScreenProps } from '../../navigation/types';
import ImageViewer from './ImageViewer';
import { getViewerType, useFileActions } from './itemFile';
import PdfViewer from './PdfViewer';

function ShareFileButton({ item }: { item: Item }) {
  const { shareFile, isDownloading } = useFileActions(item);
  return (
    <IconButton
      icon={FileUp}
      label="Share file"
      isLoading={isDownloading}
      onPress={shareFile}
    />
  );
}

export default function FileViewerScreen({
  route,
}: RootScreenProps<'FileViewer'>) {
  const query = useItem(route.params.itemId);
  const item = query.data;

  if (!item) return <FallbackScreen query={query} />;

  return (
    <Screen
      isScrollable={false}
      header={
        <ScreenHeader
          title={item.title}
          actions={<ShareFileButton item={item} />}
        />
      }
    >
      {getViewerType(item) === 'pdf' ? (
        <PdfViewer item={item} />
      ) : (
        <ImageViewer item={item} />
      )}
    </Screen>
  );
}
