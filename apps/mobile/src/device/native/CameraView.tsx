import { format } from 'date-fns/format';
import { useImperativeHandle } from 'react';
import {
  Camera,
  useCameraDevice,
  usePhotoOutput,
} from 'react-native-vision-camera';
import type { CameraViewProps } from '../camera';
import { describeLocalFile } from './localFiles';

export default function CameraView({
  ref,
  position,
  isActive,
  onReady,
  onError,
  style,
}: CameraViewProps) {
  const device = useCameraDevice(position);
  const photoOutput = usePhotoOutput({ containerFormat: 'jpeg' });
  const hasFlash = device?.hasFlash ?? false;
  const reportReady = () => onReady({ hasFlash });

  useImperativeHandle(ref, () => ({
    async takePhoto({ isFlashOn }) {
      const { filePath } = await photoOutput.capturePhotoToFile(
        { flashMode: isFlashOn && hasFlash ? 'on' : 'off' },
        {},
      );
      return describeLocalFile({
        uri: `file://${filePath}`,
        name: `IMG_${format(new Date(), 'yyyyMMdd_HHmmss')}.jpg`,
        mimeType: 'image/jpeg',
      });
    },
  }));

  if (!device) return null;

  return (
    <Camera
      style={style}
      device={device}
      outputs={[photoOutput]}
      isActive={isActive}
      enableNativeZoomGesture
      enableNativeTapToFocusGesture
      onStarted={reportReady}
      // A change of position reconfigures the session without restarting it.
      onConfigured={reportReady}
      onError={onError}
    />
  );
}
