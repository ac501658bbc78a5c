import { useNavigation, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import Banner from '../components/Banner';
import ProgressBar from '../components/ProgressBar';
import { deleteItem } from '../items/itemActions';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { spacing } from '../theme';
import { selectQueuedSave, selectUploadFraction } from './outbox';
import { retryOperation, retrySaveInPersonalSpace } from './outboxActions';

interface Props {
  itemId: string;
}

/** Shows a queued save's upload progress, or why it failed. */
export default function QueuedSaveStatus({ itemId }: Props) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const route = useRoute();
  const save = useAppSelector(state => selectQueuedSave(state, itemId));
  const uploadFraction = useAppSelector(state =>
    selectUploadFraction(state, itemId),
  );

  if (uploadFraction !== null) {
    return (
      <View style={styles.status}>
        <ProgressBar label="Uploading" value={uploadFraction} max={1} />
      </View>
    );
  }
  if (!save?.failure) return null;

  function removeSave() {
    dispatch(deleteItem({ id: itemId }));
    if (route.name === 'Item') navigation.goBack();
  }

  const isOverQuota = save.failure.code === 'save_limit_reached';
  const hasLostSpace =
    save.failure.code === 'not_found' && save.request.spaceId !== undefined;
  const actions = [
    { label: 'Remove', onPress: removeSave },
    hasLostSpace
      ? {
          label: 'Save to Personal',
          onPress: () => dispatch(retrySaveInPersonalSpace(save)),
        }
      : { label: 'Retry', onPress: () => dispatch(retryOperation(save)) },
  ];
  const upgradeAction = {
    label: 'Upgrade',
    onPress: () => navigation.navigate('Upgrade', { reason: 'saveLimit' }),
  };

  return (
    <Banner
      tone={isOverQuota ? 'warning' : 'error'}
      message={save.failure.message}
      actions={isOverQuota ? [...actions, upgradeAction] : actions}
      style={styles.status}
    />
  );
}

const styles = StyleSheet.create({
  status: { marginHorizontal: spacing.md, marginBottom: spacing.md },
});
