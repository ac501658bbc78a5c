import { useNavigation } from '@react-navigation/native';
import { toRequestError } from '../../api/requestError';
import { saveItems } from '../../capture/saveItems';
import {
  waitForSaveOutcome,
  type SaveOutcome,
} from '../../capture/saveOutcome';
import type { NewSave } from '../../offline/saveItem';
import { useAppStore } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';

export type SaveContent = Pick<
  NewSave,
  'kind' | 'url' | 'title' | 'body' | 'file'
>;

interface Options {
  spaceId: string | undefined;
  onError: (message: string) => void;
}

/**
 * Returns a function that resolves to whether every save was queued. An
 * exhausted quota opens Upgrade; any other refusal goes to `onError`.
 */
export function useManualSave({ spaceId, onError }: Options) {
  const store = useAppStore();
  const navigation = useNavigation();

  const openUpgrade = () =>
    navigation.navigate('Upgrade', { reason: 'saveLimit' });
  const showMessage = (text: string) => store.dispatch(showSnackbar({ text }));

  // The outbox itself reports a duplicate.
  function reportOutcome(outcome: SaveOutcome) {
    if (outcome.status === 'saved') showMessage('Saved');
    if (outcome.status === 'offline')
      showMessage("Saved. It will be sorted when you're back online.");
    if (outcome.status === 'refused')
      showMessage(`Not saved. ${outcome.message}`);
    if (outcome.status === 'limitReached') openUpgrade();
  }

  return async function saveContents(
    contents: SaveContent[],
  ): Promise<boolean> {
    try {
      const itemIds = await store.dispatch(
        saveItems(
          contents.map(content => ({
            ...content,
            spaceId,
            savedVia: 'manual',
          })),
        ),
      );
      void waitForSaveOutcome(store, itemIds).then(reportOutcome);
      return true;
    } catch (error) {
      const { code, message } = toRequestError(error);
      if (code === 'save_limit_reached') openUpgrade();
      else onError(message);
      return false;
    }
  };
}
