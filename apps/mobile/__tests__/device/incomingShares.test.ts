import { DeviceEventEmitter, NativeModules } from 'react-native';

// Only the Java module is replaced, so the library's patched JavaScript runs.
const nativeModule = {
  getSharedText: jest.fn(),
  returnToSender: jest.fn(),
  addListener: jest.fn(),
  removeListeners: jest.fn(),
};
NativeModules.ShareMenu = nativeModule;
const { incomingShares } = require('../../src/device/native/incomingShares');

function createShare(text) {
  return { text, subject: null, files: [], rejectedFiles: [] };
}

function emitShare(share) {
  DeviceEventEmitter.emit('NewShareEvent', share);
}

it('delivers the launch share and a later share once each, and skips null', () => {
  const listener = jest.fn();
  nativeModule.getSharedText.mockImplementationOnce(callback => {
    emitShare(null);
    callback(createShare('https://a.example/1'));
  });

  incomingShares.subscribe(listener);
  emitShare(createShare('https://a.example/2'));

  expect(listener.mock.calls).toEqual([
    [createShare('https://a.example/1')],
    [createShare('https://a.example/2')],
  ]);
});

it('delivers nothing when the app was launched from its icon', () => {
  const listener = jest.fn();
  nativeModule.getSharedText.mockImplementationOnce(callback => callback(null));

  incomingShares.subscribe(listener);

  expect(listener).not.toHaveBeenCalled();
});

it('tells the native module when it unsubscribes, so that later shares are kept', () => {
  const unsubscribe = incomingShares.subscribe(jest.fn());

  unsubscribe();

  expect(nativeModule.removeListeners).toHaveBeenCalledWith(1);
});

it('returns to the sending app', () => {
  incomingShares.returnToSender();

  expect(nativeModule.returnToSender).toHaveBeenCalledTimes(1);
});
