import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useManualSave, type SaveContent } from './useManualSave';

export type Submission = ReturnType<typeof useSubmission>;

/** Saves what an Add screen holds, and then leaves that screen. */
export function useSubmission(initialSpaceId: string | undefined) {
  const navigation = useNavigation();
  const [spaceId, setSpaceId] = useState(initialSpaceId);
  const [status, setStatus] = useState<'editing' | 'saving' | 'saved'>(
    'editing',
  );
  const [errorMessage, setErrorMessage] = useState<string>();
  const saveContents = useManualSave({ spaceId, onError: setErrorMessage });

  // Leaving in an effect lets the discard guard switch off first.
  useEffect(() => {
    if (status === 'saved') navigation.goBack();
  }, [status, navigation]);

  async function submitContent(content: SaveContent): Promise<boolean> {
    setStatus('saving');
    setErrorMessage(undefined);
    const isSaved = await saveContents([content]);
    setStatus(isSaved ? 'saved' : 'editing');
    return isSaved;
  }

  return {
    spaceId,
    setSpaceId,
    isEditing: status === 'editing',
    errorMessage,
    submitContent,
  };
}
