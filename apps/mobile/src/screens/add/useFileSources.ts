import { useNavigation } from '@react-navigation/native';
import { getFileItemKind, MAX_FILE_BYTES } from '@tuckaway/contract';
import { describeRejectedFiles } from '../../capture/describeRejectedFiles';
import { useDeviceServices } from '../../device/deviceServices';
import type { LocalFile } from '../../device/files';
import { useManualSave } from './useManualSave';

export interface FileNotice {
  type: 'permission' | 'error';
  message: string;
}

const LIBRARY_DENIED: FileNotice = {
  type: 'permission',
  message: "Tuckaway can't see your photos. Allow it in your phone's settings.",
};

const CAMERA_DENIED: FileNotice = {
  type: 'permission',
  message: "Tuckaway can't use the camera. Allow it in your phone's settings.",
};

interface Options {
  spaceId: string | undefined;
  onNotice: (notice: FileNotice) => void;
}

/** Returns the function that opens each source of files. */
export function useFileSources({ spaceId, onNotice }: Options) {
  const navigation = useNavigation();
  const { camera, documentPicker, photoLibrary } = useDeviceServices();
  const showError = (message: string) => onNotice({ type: 'error', message });
  const saveContents = useManualSave({ spaceId, onError: showError });

  async function saveFiles(files: LocalFile[]) {
    const acceptedFiles = files.filter(file => file.size <= MAX_FILE_BYTES);
    const oversizedFiles = files.filter(file => file.size > MAX_FILE_BYTES);
    if (oversizedFiles.length > 0) {
      const refusal = describeRejectedFiles(
        oversizedFiles.map(({ name }) => ({ name, reason: 'tooLarge' })),
      );
      showError(
        acceptedFiles.length > 0
          ? `${refusal}\nEverything else is being saved.`
          : refusal,
      );
    }
    if (acceptedFiles.length > 0) {
      await saveContents(
        acceptedFiles.map(file => ({ kind: getFileItemKind(file), file })),
      );
    }
  }

  async function pickPhotos() {
    const selection = await photoLibrary.pickPhotos();
    if (selection.status === 'denied') onNotice(LIBRARY_DENIED);
    if (selection.status === 'picked') await saveFiles(selection.files);
  }

  async function pickDocuments() {
    await saveFiles(
      await documentPicker.pickDocuments({ allowMultiple: true }),
    );
  }

  async function openCamera() {
    const positions = await camera.listPositions();
    if (positions.length === 0) {
      showError('This device has no camera.');
      return;
    }
    let permission = await camera.getPermission();
    if (permission === 'undetermined')
      permission = await camera.requestPermission();
    if (permission === 'granted')
      navigation.navigate('Camera', { spaceId, positions });
    else onNotice(CAMERA_DENIED);
  }

  return {
    library: () =>
      void pickPhotos().catch(() =>
        showError("Your photos couldn't be opened. Try again."),
      ),
    camera: () =>
      void openCamera().catch(() =>
        showError("The camera couldn't start. Try again."),
      ),
    documents: () =>
      void pickDocuments().catch(() =>
        showError("That file couldn't be read. Try again."),
      ),
  };
}
