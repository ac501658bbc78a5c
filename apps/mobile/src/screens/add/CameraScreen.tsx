import { useIsFocused } from '@react-navigation/native';
import { Image } from 'expo-image';
import CameraOff from 'lucide-react-native/icons/camera-off';
import { useRef } from 'react';
import { StyleSheet } from 'react-native';
import Card from '../../components/Card';
import DiscardChangesDialog from '../../components/DiscardChangesDialog';
import EmptyState from '../../components/EmptyState';
import type { CameraViewHandle } from '../../device/camera';
import { useDeviceServices } from '../../device/deviceServices';
import type { RootScreenProps } from '../../navigation/types';
import { useIsForeground } from '../../sync/useIsForeground';
import { spacing, useStyles, type Palette } from '../../theme';
import AddScreenFrame from './AddScreenFrame';
import CameraControls from './CameraControls';
import { useCameraCapture } from './useCameraCapture';
import { useSubmission } from './useSubmission';

export default function CameraScreen({ route }: RootScreenProps<'Camera'>) {
  const styles = useStyles(createStyles);
  const { CameraView } = useDeviceServices().camera;
  const viewRef = useRef<CameraViewHandle>(null);
  const capture = useCameraCapture(viewRef, route.params.positions);
  const submission = useSubmission(route.params.spaceId);
  const isFocused = useIsFocused();
  const isForeground = useIsForeground();

  function renderContent() {
    if (capture.photo) {
      return (
        <Image
          source={{ uri: capture.photo.uri }}
          alt="Your photo"
          contentFit="contain"
          style={styles.picture}
        />
      );
    }
    if (capture.status === 'failed') {
      return (
        <EmptyState
          icon={CameraOff}
          title="The camera stopped"
          message="Another app may be using it."
          action={{ label: 'Retry', onPress: capture.restartCamera }}
        />
      );
    }
    return (
      <CameraView
        ref={viewRef}
        position={capture.position}
        isActive={isFocused && isForeground}
        onReady={capture.handleReady}
        onError={capture.handleError}
        style={styles.picture}
      />
    );
  }

  return (
    <AddScreenFrame
      title="Camera"
      submission={submission}
      isScrollable={false}
      footer={
        <CameraControls
          capture={capture}
          isSaving={!submission.isEditing}
          onUsePhoto={file =>
            void submission.submitContent({ kind: 'image', file })
          }
        />
      }
    >
      <Card isPadded={false} style={styles.frame}>
        {renderContent()}
      </Card>
      <DiscardChangesDialog
        content="photo"
        hasChanges={capture.photo !== undefined && submission.isEditing}
      />
    </AddScreenFrame>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    frame: { flex: 1, marginTop: spacing.xs, marginHorizontal: spacing.lg },
    picture: { flex: 1, backgroundColor: colors.scrim },
  });
