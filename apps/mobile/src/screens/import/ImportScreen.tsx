import FileUp from 'lucide-react-native/icons/file-up';
import { useListImportsQuery } from '../../api/importExport';
import { toQueryResult } from '../../api/queryResult';
import Button from '../../components/Button';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import { useDeviceServices } from '../../device/deviceServices';
import ConnectionBanner from '../../offline/ConnectionBanner';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';
import ImportCard from './ImportCard';
import ImportGuide from './ImportGuide';
import UploadCard from './UploadCard';
import { uploadImportFile } from './uploadImportFile';

const TITLE = 'Import';

export default function ImportScreen() {
  const dispatch = useAppDispatch();
  const { documentPicker } = useDeviceServices();
  const upload = useAppSelector(state => state.importUpload);
  const query = useListImportsQuery(undefined);
  const imports = toQueryResult(query, query.data?.imports);

  if (!imports.data) return <FallbackScreen title={TITLE} query={imports} />;

  async function chooseFile() {
    try {
      const [file] = await documentPicker.pickDocuments({
        allowMultiple: false,
      });
      if (file) await dispatch(uploadImportFile(file));
    } catch {
      dispatch(
        showSnackbar({ text: "That file couldn't be read. Try again." }),
      );
    }
  }

  return (
    <Screen
      // A new upload remounts the content, which scrolls its card into view.
      key={upload?.file.uri}
      header={<ScreenHeader title={TITLE} />}
      footer={
        <Button
          icon={FileUp}
          label="Choose a file"
          isDisabled={upload !== null && !upload.error}
          onPress={() => void chooseFile()}
        />
      }
    >
      <ConnectionBanner error={imports.error} />
      {upload && <UploadCard upload={upload} />}
      {imports.data.map(storedImport => (
        <ImportCard key={storedImport.id} storedImport={storedImport} />
      ))}
      <ImportGuide />
    </Screen>
  );
}
