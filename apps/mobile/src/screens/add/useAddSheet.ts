import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { selectIsQuotaExhausted } from '../../capture/saveOutcome';
import { useModal } from '../../components/useModal';
import { useAppSelector } from '../../store/hooks';
import { useFileSources, type FileNotice } from './useFileSources';

export type AddSheetController = ReturnType<typeof useAddSheet>;

export function useAddSheet(initialSpaceId: string | undefined) {
  const navigation = useNavigation();
  const modal = useModal();
  const isQuotaExhausted = useAppSelector(selectIsQuotaExhausted);
  const [spaceId, setSpaceId] = useState(initialSpaceId);
  const [step, setStep] = useState<'kind' | 'photoSource'>('kind');
  const [notice, setNotice] = useState<FileNotice>();

  function showKinds(nextNotice?: FileNotice) {
    setNotice(nextNotice);
    setStep('kind');
    modal.open();
  }

  const sources = useFileSources({ spaceId, onNotice: showKinds });

  function openSheet() {
    if (isQuotaExhausted) {
      navigation.navigate('Upgrade', { reason: 'saveLimit' });
      return;
    }
    setSpaceId(initialSpaceId);
    showKinds();
  }

  function openEditor(screenName: 'AddLink' | 'AddNote') {
    modal.closeThen(() => navigation.navigate(screenName, { spaceId }));
  }

  function openFileSource(source: keyof typeof sources) {
    modal.closeThen(sources[source]);
  }

  return {
    modal,
    spaceId,
    step,
    notice,
    setSpaceId,
    setStep,
    openSheet,
    openEditor,
    openFileSource,
  };
}
