import {
  useNavigation,
  usePreventRemove,
  type NavigationAction,
} from '@react-navigation/native';
import { useState } from 'react';
import ConfirmDialog from './ConfirmDialog';
import { useModal } from './useModal';

const TEXTS_BY_CONTENT = {
  text: {
    title: 'Discard changes?',
    message: "What you typed here hasn't been saved.",
    cancelLabel: 'Keep editing',
  },
  photo: {
    title: 'Discard this photo?',
    message: "It hasn't been saved.",
    cancelLabel: 'Keep it',
  },
};

interface Props {
  hasChanges: boolean;
  content?: keyof typeof TEXTS_BY_CONTENT;
  onDiscard?: () => void;
}

/** Asks before any button or gesture removes a screen with unsaved input. */
export default function DiscardChangesDialog({
  hasChanges,
  content = 'text',
  onDiscard,
}: Props) {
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
      {...TEXTS_BY_CONTENT[content]}
      confirmLabel="Discard"
      isDestructive
      onConfirm={() => {
        onDiscard?.();
        if (blockedAction) navigation.dispatch(blockedAction);
      }}
    />
  );
}
