import {
  BYTES_PER_MEGABYTE,
  MAX_IMPORT_ITEM_COUNT,
  MAX_IMPORT_ZIP_MEGABYTES,
} from '@tuckaway/contract';
import FileArchive from 'lucide-react-native/icons/file-archive';
import { useGetExportSummaryQuery } from '../../api/importExport';
import { toQueryResult } from '../../api/queryResult';
import Banner from '../../components/Banner';
import EmptyState from '../../components/EmptyState';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import { selectQueuedSaveCount } from '../../offline/outbox';
import { useAppSelector } from '../../store/hooks';
import { formatCount } from '../../utils/formatCount';
import ExportContents from './ExportContents';
import ExportFooter from './ExportFooter';

const TITLE = 'Export';

export default function ExportScreen({
  navigation,
}: RootScreenProps<'Export'>) {
  const queuedSaveCount = useAppSelector(selectQueuedSaveCount);
  const query = useGetExportSummaryQuery(undefined);
  const summary = toQueryResult(query, query.data);
  const header = <ScreenHeader title={TITLE} />;

  if (!summary.data) return <FallbackScreen title={TITLE} query={summary} />;

  const { fileName, itemCount, fileByteCount } = summary.data;
  if (itemCount === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={FileArchive}
          title="Nothing to export yet"
          message="Once you've saved something, you can download a copy here."
          action={{
            label: 'Import bookmarks',
            onPress: () => navigation.replace('Import'),
          }}
        />
      </Screen>
    );
  }

  const exceedsImportLimits =
    itemCount > MAX_IMPORT_ITEM_COUNT ||
    fileByteCount > MAX_IMPORT_ZIP_MEGABYTES * BYTES_PER_MEGABYTE;
  return (
    <Screen header={header} footer={<ExportFooter fileName={fileName} />}>
      <ConnectionBanner error={summary.error} />
      {queuedSaveCount > 0 && (
        <Banner
          tone="warning"
          message={`${formatCount(queuedSaveCount, 'save')} still queued on this phone won't be included.`}
        />
      )}
      {exceedsImportLimits && (
        <Banner
          tone="warning"
          message="This export will be complete, but too large to import into Tuckaway as one file."
        />
      )}
      <ExportContents
        summary={summary.data}
        exceedsImportLimits={exceedsImportLimits}
      />
    </Screen>
  );
}
