import {
  configure,
  render,
  screen,
  waitFor,
} from '@testing-library/react-native';
import { Provider } from 'react-redux';
import { createFakeDeviceServices } from '../../../../dev/device/createFakeDeviceServices';
import App from '../../App';
import { api } from '../../src/api/baseApi';
import RootNavigator from '../../src/navigation/RootNavigator';
import { setReachable } from '../../src/store/connection';
import { createFakeNetwork } from './createFakeNetwork';
import { createFakeSystem } from './createFakeSystem';
import { storageControls } from './fakeAsyncStorage';

configure({ asyncUtilTimeout: 60_000 });

// Real responses arrive at any time, so updates outside act() are expected.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

let closeDevice = () => {};
afterEach(() => closeDevice());

/**
 * Starts the real app on a new fake device, signed in as `user` if given.
 * `services` replaces device services. `beforeLaunch` receives the result
 * before the app starts.
 */
export async function renderApp({
  user,
  initialUrl,
  services: overrides,
  beforeLaunch,
} = {}) {
  closeDevice();
  storageControls.resetStorage();
  const network = await createFakeNetwork();
  const { setInitialUrl, openUrl, setAppState } = createFakeSystem();
  const services = {
    ...createFakeDeviceServices({ apiUrl: network.url, token: user?.token }),
    ...overrides,
  };
  let view, store;

  async function launchApp(url = null) {
    setInitialUrl(url);
    view = render(<App services={services} />);
    store = screen.UNSAFE_getByType(Provider).props.store;
    await waitFor(() => screen.UNSAFE_getByType(RootNavigator));
  }

  function killApp() {
    storageControls.closeConnections();
    view?.unmount();
    // Cancels the store's requests and timers.
    store?.dispatch(api.util.resetApiState());
  }

  closeDevice = () => {
    killApp();
    // Ends a wait for the outcome of a save, whose timer would keep the Jest worker alive.
    store?.dispatch(setReachable(false));
    network.close();
  };

  const app = {
    services,
    network,
    storage: storageControls,
    openUrl,
    setAppState,
    dispatch: async action => store.dispatch(action),
    getState: () => store.getState(),
    async restart(options = {}) {
      killApp();
      await launchApp(options.initialUrl);
    },
  };
  await beforeLaunch?.(app);
  await launchApp(initialUrl);
  return app;
}
