import { EventEmitter } from 'node:events';
import { act } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

/** Simulates the operating system: it opens links and moves the app to the background. */
export function createFakeSystem() {
  const events = new EventEmitter().setMaxListeners(0);

  function addEventListener(type, listener) {
    events.on(type, listener);
    return { remove: () => events.off(type, listener) };
  }

  Linking.addEventListener.mockImplementation(addEventListener);
  AppState.addEventListener.mockImplementation(addEventListener);
  AppState.currentState = 'active';

  return {
    setInitialUrl: url => Linking.getInitialURL.mockResolvedValue(url),
    openUrl: url => act(() => void events.emit('url', { url })),
    setAppState(state) {
      AppState.currentState = state;
      act(() => void events.emit('change', state));
    },
  };
}
