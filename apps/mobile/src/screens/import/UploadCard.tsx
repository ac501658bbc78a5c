import FileUp from 'lucide-react-native/icons/file-up';
import FileX from 'lucide-react-native/icons/file-x';
import X from 'lucide-react-native/icons/x';
import HeaderCard from '../../components/HeaderCard';
import IconButton from '../../components/IconButton';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import { useAppDispatch } from '../../store/hooks';
import { clearImportUpload, type ImportUpload } from '../../store/importUpload';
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
      <HeaderCard
        leading={<IconTile icon={FileUp} />}
        title={file.name}
        subtitle={status}
      >
        <ProgressBar label="Upload progress" value={fraction} max={1} />
      </HeaderCard>
    );
  }

  return (
    <HeaderCard
      leading={<IconTile icon={FileX} tint="red" />}
      title={file.name}
      subtitle="Not imported"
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
    </HeaderCard>
  );
}
