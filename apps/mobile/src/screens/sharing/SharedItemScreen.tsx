import BookmarkCheck from 'lucide-react-native/icons/bookmark-check';
import BookmarkPlus from 'lucide-react-native/icons/bookmark-plus';
import ExternalLink from 'lucide-react-native/icons/external-link';
import { useEffect } from 'react';
import { useGetSharedItemQuery } from '../../api/shareLinks';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useOpenLink } from '../../components/useOpenLink';
import type { RootScreenProps } from '../../navigation/types';
import LinkFallbackScreen from './LinkFallbackScreen';
import SharePreviewCard from './SharePreviewCard';
import { useSavePreview } from './useSavePreview';

/** Opens a share link: the item itself for a user with access to it, else its preview. */
export default function SharedItemScreen({
  navigation,
  route,
}: RootScreenProps<'SharedItem'>) {
  const query = useGetSharedItemQuery(route.params.slug);
  const { status, errorMessage, savePreview } = useSavePreview();
  const openLink = useOpenLink();
  const { itemId, preview } = query.currentData ?? {};

  useEffect(() => {
    if (itemId) navigation.replace('Item', { itemId });
  }, [navigation, itemId]);

  if (!preview || itemId || query.error)
    return <LinkFallbackScreen goneTitle="No longer available" query={query} />;

  const { sourceUrl } = preview;
  const footer = (
    <>
      {errorMessage ? <Banner tone="error" message={errorMessage} /> : null}
      {status === 'saved' ? (
        <Button
          variant="tonal"
          icon={BookmarkCheck}
          label="See my saves"
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      ) : (
        <Button
          icon={BookmarkPlus}
          label="Save to my Tuckaway"
          isLoading={status === 'saving'}
          onPress={() => void savePreview(preview)}
        />
      )}
    </>
  );

  return (
    <Screen header={<ScreenHeader title="Shared with you" />} footer={footer}>
      <SharePreviewCard preview={preview} />
      {sourceUrl ? (
        <Button
          variant="tonal"
          icon={ExternalLink}
          label="Open original"
          onPress={() => openLink(sourceUrl)}
        />
      ) : null}
    </Screen>
  );
}
