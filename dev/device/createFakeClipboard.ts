import type { Clipboard } from '../../apps/mobile/src/device/clipboard';

export function createFakeClipboard(): Clipboard {
  let text = '';

  return {
    readText: () => Promise.resolve(text),
    writeText(nextText) {
      text = nextText;
    },
  };
}
