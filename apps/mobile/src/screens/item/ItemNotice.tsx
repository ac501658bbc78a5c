import { useNavigation } from '@react-navigation/native';
import type { Item } from '@tuckaway/contract';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Banner from '../../components/Banner';
import Card from '../../components/Card';
import ListRow from '../../components/ListRow';
import { retryItem } from '../../items/itemActions';
import { selectQueuedSave } from '../../offline/outbox';
import QueuedSaveStatus from '../../offline/QueuedSaveStatus';
import { useAppDispatch, useAppSelector } from '../../store/hooks';

export default function ItemNotice({ item }: { item: Item }) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const queuedSave = useAppSelector(state => selectQueuedSave(state, item.id));

  if (item.status === 'queued') {
    return (
      <Card isPadded={false}>
        <ListRow
          icon={CloudUpload}
          title={queuedSave?.failure ? 'Not saved' : 'Queued'}
          subtitle="This is kept on your phone until it can be sent."
        />
        <QueuedSaveStatus itemId={item.id} />
      </Card>
    );
  }
  if (item.status === 'processing') {
    return (
      <Banner
        icon={Sparkles}
        message="Sorting… Its category and tags will appear in a moment."
      />
    );
  }
  if (item.status === 'failed') {
    const retryAction = {
      label: 'Retry',
      onPress: () => void dispatch(retryItem(item)),
    };
    return (
      <Banner
        tone="error"
        message="Tuckaway couldn't finish reading this. It is still saved, and you can search for it."
        actions={item.canEdit ? [retryAction] : []}
      />
    );
  }
  if (!item.isUnreadable) return null;

  const problem = `This ${item.kind === 'link' ? 'page' : 'file'} couldn't be read.`;
  const noteAction = {
    label: item.body ? 'Edit note' : 'Add a note',
    onPress: () => navigation.navigate('EditItem', { itemId: item.id }),
  };
  return (
    <Banner
      tone="warning"
      icon={EyeOff}
      message={
        item.canEdit
          ? `${problem} A note in your own words will help you find it.`
          : problem
      }
      actions={item.canEdit ? [noteAction] : []}
    />
  );
}
