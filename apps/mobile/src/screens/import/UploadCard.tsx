import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import IconButton from '../../components/IconButton';
import ProgressBar from '../../components/ProgressBar';
import { useAppDispatch } from '../../store/hooks';
import { clearImportUpload, type ImportUpload } from '../../store/importUpload';
import FileCard from './FileCard';
import UploadErrorBanner from './UploadErrorBanner';
import { uploadImportFile } from './uploadImportFile';

export default function UploadCard({
  upload: { file, fraction, error },
}: {
  upload: ImportUpload;
}) {
  const dispatch = useAppDispatch();

  if (!error) {
    const status = fraction < 1 ? 'Uploading…' : 'Reading the file…';
    return (
      <FileCard fileName={file.name} status={status} tile={{ icon: FileUp }}>
        <ProgressBar label="Upload progress" value={fraction} max={1} />
      </FileCard>
    );
  }

  return (
    <FileCard
      fileName={file.name}
      status="Not imported"
      tile={{ icon: FileX, tint: 'red' }}
      action={
        <IconButton
          icon={X}
          label="Dismiss"
          onPress={() => dispatch(clearImportUpload())}
        />
      }
    >
      <UploadErrorBanner
        error={error}
        onRetry={() => void dispatch(uploadImportFile(file))}
      />
    </FileCard>
  );
}
