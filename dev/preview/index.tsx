import { registerRootComponent } from 'expo';
import App from '../../apps/mobile/App';
import { createPreviewServices } from './createPreviewServices';

void createPreviewServices().then(services =>
  registerRootComponent(() => <App services={services} />),
);
