import { serveTasks } from '../../src/threads/serveTasks';

function blockForever() {
  Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0);
}

serveTasks({
  blockForever,
  getProcessId: () => process.pid,
  parseJson: text => JSON.parse(text),
  allocateAndBlock(byteCount) {
    const buffer = Buffer.alloc(byteCount, 1);
    blockForever();
    return buffer.length;
  },
});
