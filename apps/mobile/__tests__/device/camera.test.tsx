import { fireEvent, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import {
  useCameraDevice,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { camera } from '../../src/device/native/camera';
import { writeCacheFile } from './writeCacheFile';

jest.mock('react-native-vision-camera', () => ({
  Camera: 'Camera',
  VisionCamera: {
    requestCameraPermission: jest.fn(),
    createDeviceFactory: jest.fn(),
  },
  useCameraDevice: jest.fn(),
  usePhotoOutput: jest.fn(),
}));

function renderCameraView(device) {
  const uri = writeCacheFile('capture.jpg', 'pixels');
  const capturePhotoToFile = jest.fn(async () => ({
    filePath: new URL(uri).pathname,
  }));
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  useCameraDevice.mockReturnValue(device);
  usePhotoOutput.mockReturnValue({ capturePhotoToFile });
  render(<camera.CameraView position="back" isActive {...props} />);
  return { ...props, uri, capturePhotoToFile };
}

it.each([
  ['not-determined', 'undetermined'],
  ['authorized', 'granted'],
  ['denied', 'denied'],
  ['restricted', 'denied'],
])('reports the status %s as %s', async (status, expectedPermission) => {
  VisionCamera.cameraPermissionStatus = status;

  expect(await camera.getPermission()).toBe(expectedPermission);
});

it('reports a refused permission request as denied', async () => {
  VisionCamera.requestCameraPermission.mockResolvedValue(false);

  expect(await camera.requestPermission()).toBe('denied');
});

it('lists each position once, with the back camera first', async () => {
  const cameraDevices = ['front', 'back', 'back'].map(position => ({
    position,
  }));
  VisionCamera.createDeviceFactory.mockResolvedValue({ cameraDevices });

  expect(await camera.listPositions()).toEqual(['back', 'front']);
});

it.each(['started', 'configured'])(
  'reports that it is ready when the session is %s',
  eventName => {
    const { onReady } = renderCameraView({ hasFlash: true });

    fireEvent(screen.root, eventName);

    expect(onReady).toHaveBeenCalledWith({ hasFlash: true });
  },
);

it('returns a captured photo as a local file', async () => {
  const { ref, uri } = renderCameraView({ hasFlash: true });

  const photo = await ref.current.takePhoto({ isFlashOn: false });

  expect(photo).toMatchObject({ uri, mimeType: 'image/jpeg', size: 6 });
});

it('does not ask for a flash that the camera lacks', async () => {
  const { ref, capturePhotoToFile } = renderCameraView({ hasFlash: false });

  await ref.current.takePhoto({ isFlashOn: true });

  expect(capturePhotoToFile).toHaveBeenCalledWith({ flashMode: 'off' }, {});
});
