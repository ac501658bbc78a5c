import type { Item } from '@tuckaway/contract';
import FileLock from 'lucide-react-native/icons/file-lock';
import { useEffect, useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import EmptyState from '../../components/EmptyState';
import Tag from '../../components/Tag';
import { useDeviceServices } from '../../device/deviceServices';
import { spacing, useColors, useStyles, type Palette } from '../../theme';
import FileErrorState from './FileErrorState';
import {
  DOWNLOAD_FAILURE_MESSAGE,
  useFileActions,
  useFileDownload,
} from './itemFile';

type ViewerState =
  | { status: 'downloading' | 'downloadFailed' | 'unreadable' }
  | { status: 'ready'; uri: string };

export default function PdfViewer({ item }: { item: Item }) {
  const { PdfView } = useDeviceServices();
  const colors = useColors();
  const styles = useStyles(createStyles);
  const downloadFile = useFileDownload(item);
  const { openFile } = useFileActions(item);
  const [state, setState] = useState<ViewerState>({ status: 'downloading' });
  const [pageLabel, setPageLabel] = useState<string>();

  useEffect(() => {
    if (state.status !== 'downloading') return;
    downloadFile().then(
      ({ uri }) => setState({ status: 'ready', uri }),
      () => setState({ status: 'downloadFailed' }),
    );
  }, [downloadFile, state.status]);

  switch (state.status) {
    case 'downloading':
      return (
        <ActivityIndicator
          aria-label="Loading"
          size="large"
          color={colors.primary}
          style={styles.fill}
        />
      );
    case 'downloadFailed':
      return (
        <FileErrorState
          message={DOWNLOAD_FAILURE_MESSAGE}
          onRetry={() => setState({ status: 'downloading' })}
        />
      );
    case 'unreadable':
      return (
        <EmptyState
          icon={FileLock}
          title="This PDF can't be shown"
          message="It may be damaged, or locked with a password."
          action={{ label: 'Open in another app', onPress: openFile }}
        />
      );
    case 'ready':
      return (
        <>
          <PdfView
            uri={state.uri}
            onPageChange={(pageNumber, pageCount) =>
              setPageLabel(`Page ${pageNumber} of ${pageCount}`)
            }
            onError={() => setState({ status: 'unreadable' })}
            style={styles.fill}
          />
          {pageLabel !== undefined && (
            <View style={styles.pageLabel}>
              <Tag label={pageLabel} />
            </View>
          )}
        </>
      );
  }
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    fill: { flex: 1, backgroundColor: colors.background },
    pageLabel: {
      position: 'absolute',
      bottom: spacing.lg,
      alignSelf: 'center',
    },
  });
