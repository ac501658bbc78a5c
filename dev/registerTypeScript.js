// Preloaded with `node --import`. Unlike `--import tsx`, this also registers
// the TypeScript loader in worker threads on Node 20.
import { register } from 'tsx/esm/api';

register();
