import { fireEvent, screen } from '@testing-library/react-native';
import { createUser, pressButton, renderApp } from '../support';
import { addPhoto, openAddOption, waitForItems } from './support';

let user, app;

beforeEach(async () => {
  user = await createUser();
  app = await renderApp({ user });
});

async function pressShutter() {
  fireEvent.press(
    await screen.findByRole('button', { name: 'Take photo', disabled: false }),
  );
}

async function takePhoto(name) {
  app.services.camera.setPhoto(await addPhoto(app, name));
  await pressShutter();
}

function getCameraProps() {
  return screen.UNSAFE_getByType(app.services.camera.CameraView).props;
}

test('a photo is saved once it is accepted, and Home returns', async () => {
  await openAddOption('Photo', 'Camera');
  await takePhoto('IMG_1.jpg');

  await pressButton('Use photo');

  expect(await waitForItems(user, 1)).toMatchObject([
    { kind: 'image', fileName: 'IMG_1.jpg' },
  ]);
  expect(await screen.findByText('Recent')).toBeOnTheScreen();
});

test('Retake replaces the photo', async () => {
  await openAddOption('Photo', 'Camera');
  await takePhoto('blurred.jpg');

  await pressButton('Retake');
  await takePhoto('sharp.jpg');
  await pressButton('Use photo');

  expect(await waitForItems(user, 1)).toMatchObject([
    { fileName: 'sharp.jpg' },
  ]);
});

test('closing asks before it discards a photo', async () => {
  await openAddOption('Photo', 'Camera');
  await takePhoto('IMG_1.jpg');
  await screen.findByRole('button', { name: 'Use photo' });

  await pressButton('Close');

  expect(await screen.findByText('Discard this photo?')).toBeOnTheScreen();
});

test('flipping selects the front camera', async () => {
  await openAddOption('Photo', 'Camera');

  await pressButton('Flip camera');

  expect(getCameraProps().position).toBe('front');
});

test('the camera is released in the background', async () => {
  await openAddOption('Photo', 'Camera');
  await screen.findByTestId('camera-view');

  app.setAppState('background');

  expect(getCameraProps().isActive).toBe(false);
});

test('a failed capture can be tried again', async () => {
  await openAddOption('Photo', 'Camera');
  await pressShutter();

  await pressButton('Retry');
  await takePhoto('IMG_1.jpg');

  expect(
    await screen.findByRole('button', { name: 'Use photo' }),
  ).toBeEnabled();
});

test('a denied camera permission is explained in the sheet', async () => {
  app.services.camera.setPermission('denied');

  await openAddOption('Photo', 'Camera');

  expect(await screen.findByText(/can't use the camera/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Open settings' })).toBeEnabled();
});
