import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';
import { useModal } from './useModal';

interface Props {
  hasChanges: boolean;
  onDiscard?: () => void;
}

/** Asks before any button or gesture removes a screen with unsaved input. */
export default function DiscardChangesDialog({ hasChanges, onDiscard }: Props) {
  const navigation = useNavigation();
  const dialog = useModal();
  const [blockedAction, setBlockedAction] = useState<NavigationAction>();

  usePreventRemove(hasChanges, ({ data }) => {
    setBlockedAction(data.action);
    dialog.open();
  });

  return (
    <ConfirmDialog
      modal={dialog}
      title="Discard changes?"
      message="What you typed here hasn't been saved."
      confirmLabel="Discard"
      cancelLabel="Keep editing"
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
