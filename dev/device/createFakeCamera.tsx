import { useEffect, useEffectEvent, useImperativeHandle } from 'react';
import { View } from 'react-native';
import type {
  Camera,
  CameraPermission,
  CameraViewProps,
} from '../../apps/mobile/src/device/camera';
import type { LocalFile } from '../../apps/mobile/src/device/files';

interface FakeCamera extends Camera {
  setPermission: (permission: CameraPermission) => void;
  setPhoto: (photo: LocalFile) => void;
}

/** Grants a request unless the permission is `denied`. A capture fails until a photo is set. */
export function createFakeCamera(): FakeCamera {
  let permission: CameraPermission = 'undetermined';
  let photo: LocalFile | undefined;

  function FakeCameraView({ ref, onReady }: CameraViewProps) {
    const reportReady = useEffectEvent(() => onReady({ hasFlash: true }));
    useEffect(() => reportReady(), []);
    useImperativeHandle(ref, () => ({
      takePhoto: () =>
        photo
          ? Promise.resolve(photo)
          : Promise.reject(new Error('The fake camera has no photo.')),
    }));
    return <View testID="camera-view" />;
  }

  return {
    CameraView: FakeCameraView,
    listPositions: () => Promise.resolve(['back', 'front']),
    getPermission: () => Promise.resolve(permission),
    requestPermission() {
      if (permission === 'undetermined') permission = 'granted';
      return Promise.resolve(permission);
    },
    setPermission(nextPermission) {
      permission = nextPermission;
    },
    setPhoto(nextPhoto) {
      photo = nextPhoto;
    },
  };
}
