import type { Import } from '@tuckaway/contract';
import FileCheck from 'lucide-react-native/icons/file-check';
import FileClock from 'lucide-react-native/icons/file-clock';
import FileX from 'lucide-react-native/icons/file-x';
import Banner from '../../components/Banner';
import HeaderCard from '../../components/HeaderCard';
import IconTile from '../../components/IconTile';
import ProgressBar from '../../components/ProgressBar';
import Text from '../../components/Text';
import { formatElapsedTime } from '../../utils/formatDate';
import ImportCounts from './ImportCounts';
import ImportProblems from './ImportProblems';

const TILE_BY_STATE = {
  running: { icon: FileClock },
  completed: { icon: FileCheck, tint: 'green' },
  failed: { icon: FileX, tint: 'red' },
} as const;

export default function ImportCard({ storedImport }: { storedImport: Import }) {
  const {
    state,
    fileName,
    totalCount,
    createdCount,
    duplicateCount,
    failedCount,
    createdAt,
  } = storedImport;
  const processedCount = createdCount + duplicateCount + failedCount;
  const statusByState = {
    running: `Importing ${processedCount.toLocaleString('en-US')} of ${totalCount.toLocaleString('en-US')}`,
    completed: `Imported · ${formatElapsedTime(createdAt)}`,
    failed: `Stopped · ${formatElapsedTime(createdAt)}`,
  };

  return (
    <HeaderCard
      leading={<IconTile {...TILE_BY_STATE[state]} />}
      title={fileName}
      subtitle={statusByState[state]}
    >
      {state === 'running' && (
        <>
          <ProgressBar
            label="Import progress"
            value={processedCount}
            max={totalCount}
          />
          <Text variant="secondary" color="textMuted">
            This carries on if you close the app.
          </Text>
        </>
      )}
      <ImportCounts storedImport={storedImport} />
      {state === 'failed' && (
        <Banner
          tone="error"
          message="Something went wrong on our side. Import the file again to add the rest."
        />
      )}
      <ImportProblems storedImport={storedImport} />
    </HeaderCard>
  );
}
