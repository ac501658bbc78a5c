import type { Camera } from '../../../apps/mobile/src/device/camera';
import BrowserCameraView, { stopStream } from './BrowserCameraView';

export const camera: Camera = {
  async getPermission() {
    const { state } = await navigator.permissions.query({ name: 'camera' });
    return state === 'prompt' ? 'undetermined' : state;
  },

  async requestPermission() {
    try {
      stopStream(await navigator.mediaDevices.getUserMedia({ video: true }));
      return 'granted';
    } catch {
      return 'denied';
    }
  },

  async listPositions() {
    const devices = await navigator.mediaDevices.enumerateDevices();
    const hasCamera = devices.some(device => device.kind === 'videoinput');
    return hasCamera ? ['back', 'front'] : [];
  },

  CameraView: BrowserCameraView,
};
