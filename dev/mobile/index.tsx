import { registerRootComponent } from 'expo';
import App from '../../apps/mobile/App';
import { nativeServices } from '../../apps/mobile/src/device/native/nativeServices';
import { createFakeBilling } from '../device/createFakeBilling';

const services = {
  ...nativeServices,
  billing: createFakeBilling({
    apiUrl: nativeServices.appInfo.apiUrl,
    store: nativeServices.billing.store,
  }),
};

registerRootComponent(() => <App services={services} />);
