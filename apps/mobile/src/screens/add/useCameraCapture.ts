import { useState, type RefObject } from 'react';
import type { CameraViewHandle, CameraPosition } from '../../device/camera';
import type { LocalFile } from '../../device/files';

export type CameraCapture = ReturnType<typeof useCameraCapture>;

export function useCameraCapture(
  viewRef: RefObject<CameraViewHandle | null>,
  positions: CameraPosition[],
) {
  const [position, setPosition] = useState(positions[0] ?? 'back');
  const [status, setStatus] = useState<
    'starting' | 'ready' | 'capturing' | 'failed'
  >('starting');
  const [hasFlash, setHasFlash] = useState(false);
  const [isFlashOn, setIsFlashOn] = useState(false);
  const [photo, setPhoto] = useState<LocalFile>();

  async function takePhoto() {
    setStatus('capturing');
    try {
      setPhoto(await viewRef.current?.takePhoto({ isFlashOn }));
    } catch {
      setStatus('failed');
    }
  }

  function handleReady(capabilities: { hasFlash: boolean }) {
    setHasFlash(capabilities.hasFlash);
    setStatus('ready');
  }

  function restartCamera() {
    setPhoto(undefined);
    setStatus('starting');
  }

  return {
    position,
    status,
    photo,
    hasFlash,
    isFlashOn,
    canFlip: positions.length > 1,
    takePhoto,
    restartCamera,
    handleReady,
    handleError: () => setStatus('failed'),
    toggleFlash: () => setIsFlashOn(!isFlashOn),
    flipCamera: () => setPosition(position === 'back' ? 'front' : 'back'),
  };
}
