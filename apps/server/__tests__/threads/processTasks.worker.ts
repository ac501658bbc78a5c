import { getPriority } from 'node:os';
import { serveTasks } from '../../src/threads/serveTasks';

function blockForever() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

const maxGrowthBytes = Number(process.argv[2]);

await serveTasks({
  blockForever,
  getPriority: () => getPriority(),
  getProcessId: () => process.pid,
  parseJson: text => JSON.parse(text),
  exitProcess: code => process.exit(code),
  /** Past the process's limit, it waits for the watchdog. */
  allocateBytes(byteCount) {
    const buffer = Buffer.alloc(byteCount, 1);
    if (byteCount > maxGrowthBytes) blockForever();
    return buffer.length;
  },
});
