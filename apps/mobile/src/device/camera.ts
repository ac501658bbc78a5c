import type { ComponentType, Ref } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import type { LocalFile } from './files';

/** After `denied`, only the system settings can grant the permission. */
export type CameraPermission = 'undetermined' | 'granted' | 'denied';

export type CameraPosition = 'back' | 'front';

export interface CameraViewHandle {
  takePhoto: (options: { isFlashOn: boolean }) => Promise<LocalFile>;
}

export interface CameraViewProps {
  ref: Ref<CameraViewHandle>;
  position: CameraPosition;
  /** `false` releases the camera, for a covered screen or a backgrounded app. */
  isActive: boolean;
  /** `takePhoto` works from this call on. */
  onReady: (capabilities: { hasFlash: boolean }) => void;
  onError: (error: Error) => void;
  style?: StyleProp<ViewStyle>;
}

export interface Camera {
  getPermission: () => Promise<CameraPermission>;
  requestPermission: () => Promise<CameraPermission>;
  /** The back camera is first. Empty on a device without a camera. */
  listPositions: () => Promise<CameraPosition[]>;
  /** Render only while the permission is `granted`. */
  CameraView: ComponentType<CameraViewProps>;
}
