import { registerRootComponent } from 'expo';
import App from '../../apps/mobile/App';
import { nativeServices } from '../../apps/mobile/src/device/native/nativeServices';

registerRootComponent(() => <App services={nativeServices} />);
