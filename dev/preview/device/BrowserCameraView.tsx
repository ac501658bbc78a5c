import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import type { CameraViewProps } from '../../../apps/mobile/src/device/camera';
import type { LocalFile } from '../../../apps/mobile/src/device/files';
import { toLocalFile } from './files';

export function stopStream(stream: MediaStream): void {
  for (const track of stream.getTracks()) track.stop();
}

async function captureFrame(
  video: HTMLVideoElement | null,
): Promise<LocalFile> {
  if (!video) throw new Error('The camera view is not mounted.');
  const canvas = new OffscreenCanvas(video.videoWidth, video.videoHeight);
  canvas.getContext('2d')?.drawImage(video, 0, 0);
  const blob = await canvas.convertToBlob({ type: 'image/jpeg' });
  return toLocalFile(new File([blob], 'IMG_0001.jpg', { type: blob.type }));
}

export default function BrowserCameraView({
  ref,
  position,
  isActive,
  onReady,
  onError,
  style,
}: CameraViewProps) {
  const videoRef = useRef<HTMLVideoElement>(null);
  const reportError = useEffectEvent(onError);

  useImperativeHandle(ref, () => ({
    takePhoto: () => captureFrame(videoRef.current),
  }));

  useEffect(() => {
    const video = videoRef.current;
    if (!isActive || !video) return;

    const facingMode = position === 'back' ? 'environment' : 'user';
    const started = navigator.mediaDevices
      .getUserMedia({ video: { facingMode } })
      .then(stream => {
        video.srcObject = stream;
      })
      .catch((error: unknown) => reportError(new Error(String(error))));

    return () =>
      void started.then(() => {
        if (video.srcObject instanceof MediaStream) stopStream(video.srcObject);
      });
  }, [isActive, position]);

  return (
    <View style={style}>
      <video
        ref={videoRef}
        autoPlay
        muted
        onPlaying={() => onReady({ hasFlash: false })}
        style={{ width: '100%', height: '100%', objectFit: 'cover' }}
      />
    </View>
  );
}
