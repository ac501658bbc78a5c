import type { AxiosInstance } from 'axios';
import type { DeviceServices } from '../device/deviceServices';
import type { OutboxStorage } from '../offline/outboxStorage';

/** The extra argument of every thunk. */
export interface StoreDependencies {
  services: DeviceServices;
  httpClient: AxiosInstance;
  outboxStorage: OutboxStorage;
  /** Writes the persisted slices now, instead of on redux-persist's timer. */
  flushCache: () => Promise<unknown>;
}
