import { StyleSheet, View } from 'react-native';
import Banner from '../../components/Banner';
import FallbackScreen from '../../components/FallbackScreen';
import LikeButton from '../../components/LikeButton';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useItem } from '../../items/useItem';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import FailedEditNotices from '../../offline/FailedEditNotices';
import { spacing } from '../../theme';
import SharedNotice from '../sharing/SharedNotice';
import ShareLinkButton from '../sharing/ShareLinkButton';
import ItemSpaceCard from '../spaces/ItemSpaceCard';
import CalendarAction from './CalendarAction';
import CategoryCard from './CategoryCard';
import EditAction from './EditAction';
import ExtractedTextCard from './ExtractedTextCard';
import ItemHeading from './ItemHeading';
import ItemMenu from './ItemMenu';
import ItemNotice from './ItemNotice';
import ItemPreview from './ItemPreview';
import ItemSkeleton from './ItemSkeleton';
import MoveAction from './MoveAction';
import NoteCard from './NoteCard';
import OpenOriginalButton from './OpenOriginalButton';
import RemindAction from './RemindAction';
import ReminderCard from './ReminderCard';
import SimilarItems from './SimilarItems';
import SummaryCard from './SummaryCard';

export default function ItemScreen({ route }: RootScreenProps<'Item'>) {
  const query = useItem(route.params.itemId);
  const item = query.data;

  if (!item)
    return <FallbackScreen query={query} skeleton={<ItemSkeleton />} />;

  const isOnServer = item.status !== 'queued';
  const headerActions = (
    <>
      <LikeButton item={item} />
      {isOnServer && <ShareLinkButton item={item} />}
      <ItemMenu item={item} />
    </>
  );

  return (
    <Screen header={<ScreenHeader actions={headerActions} />}>
      <ConnectionBanner error={query.error} />
      <FailedEditNotices itemId={item.id} />
      <ItemPreview item={item} />
      <ItemHeading item={item} />
      <ItemNotice item={item} />
      <OpenOriginalButton item={item} />
      <View style={styles.actions}>
        {item.canEdit && <MoveAction item={item} />}
        {isOnServer && <RemindAction item={item} />}
        {isOnServer && <CalendarAction item={item} />}
        {item.canEdit && <EditAction item={item} />}
      </View>
      <ReminderCard itemId={item.id} />
      {query.isPartial && query.error && (
        <Banner message="The rest of this save will load when Tuckaway can connect." />
      )}
      {isOnServer && <SharedNotice item={item} />}
      <NoteCard item={item} />
      <SummaryCard item={item} />
      <ItemSpaceCard item={item} />
      <CategoryCard item={item} />
      <ExtractedTextCard item={item} field="ocrText" />
      <ExtractedTextCard item={item} field="pageText" />
      {item.status === 'ready' && <SimilarItems itemId={item.id} />}
    </Screen>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
