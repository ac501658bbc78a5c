import { registerRootComponent } from 'expo';
import App from './App';
import { nativeServices } from './src/device/native/nativeServices';

registerRootComponent(() => <App services={nativeServices} />);
