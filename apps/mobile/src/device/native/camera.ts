import {
  VisionCamera,
  type PermissionStatus,
} from 'react-native-vision-camera';
import type { Camera, CameraPermission, CameraPosition } from '../camera';
import CameraView from './CameraView';

const POSITIONS: CameraPosition[] = ['back', 'front'];

const PERMISSION_BY_STATUS: Record<PermissionStatus, CameraPermission> = {
  'not-determined': 'undetermined',
  authorized: 'granted',
  denied: 'denied',
  restricted: 'denied',
};

export const camera: Camera = {
  getPermission: () =>
    Promise.resolve(PERMISSION_BY_STATUS[VisionCamera.cameraPermissionStatus]),

  async requestPermission() {
    const isGranted = await VisionCamera.requestCameraPermission();
    return isGranted ? 'granted' : 'denied';
  },

  async listPositions() {
    const { cameraDevices } = await VisionCamera.createDeviceFactory();
    return POSITIONS.filter(position =>
      cameraDevices.some(device => device.position === position),
    );
  },

  CameraView,
};
