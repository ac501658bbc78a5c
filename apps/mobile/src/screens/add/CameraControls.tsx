import SwitchCamera from 'lucide-react-native/icons/switch-camera';
import Zap from 'lucide-react-native/icons/zap';
import ZapOff from 'lucide-react-native/icons/zap-off';
import { StyleSheet, View } from 'react-native';
import Button from '../../components/Button';
import IconButton from '../../components/IconButton';
import Touchable from '../../components/Touchable';
import type { LocalFile } from '../../device/files';
import { radii, spacing, useStyles, type Palette } from '../../theme';
import type { CameraCapture } from './useCameraCapture';

const SHUTTER_SIZE = 76;

interface Props {
  capture: CameraCapture;
  isSaving: boolean;
  onUsePhoto: (photo: LocalFile) => void;
}

export default function CameraControls({
  capture,
  isSaving,
  onUsePhoto,
}: Props) {
  const styles = useStyles(createStyles);
  const { photo, isFlashOn } = capture;

  if (photo) {
    return (
      <View style={styles.controls}>
        <Button
          variant="tonal"
          label="Retake"
          isDisabled={isSaving}
          onPress={capture.restartCamera}
          style={styles.choice}
        />
        <Button
          label="Use photo"
          isLoading={isSaving}
          onPress={() => onUsePhoto(photo)}
          style={styles.choice}
        />
      </View>
    );
  }

  return (
    <View style={styles.controls}>
      <View style={styles.side}>
        {capture.hasFlash && (
          <IconButton
            icon={isFlashOn ? Zap : ZapOff}
            color={isFlashOn ? 'primary' : 'text'}
            isFilled={isFlashOn}
            label={isFlashOn ? 'Turn flash off' : 'Turn flash on'}
            onPress={capture.toggleFlash}
          />
        )}
      </View>
      <Touchable
        aria-label="Take photo"
        disabled={capture.status !== 'ready'}
        onPress={() => void capture.takePhoto()}
        style={styles.shutter}
      >
        <View style={styles.shutterCenter} />
      </Touchable>
      <View style={styles.side}>
        {capture.canFlip && (
          <IconButton
            icon={SwitchCamera}
            label="Flip camera"
            isDisabled={capture.status === 'capturing'}
            onPress={capture.flipCamera}
          />
        )}
      </View>
    </View>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    controls: {
      flexDirection: 'row',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: SHUTTER_SIZE + spacing.xl,
    },
    choice: { flex: 1 },
    side: { flex: 1, alignItems: 'center' },
    shutter: {
      width: SHUTTER_SIZE,
      height: SHUTTER_SIZE,
      padding: spacing.xs,
      borderRadius: radii.full,
      borderWidth: spacing.xs,
      borderColor: colors.primary,
    },
    shutterCenter: {
      flex: 1,
      borderRadius: radii.full,
      backgroundColor: colors.primary,
    },
  });
