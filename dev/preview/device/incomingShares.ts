import { MAX_FILE_BYTES } from '@tuckaway/contract';
import type { IncomingShares } from '../../../apps/mobile/src/device/incomingShares';
import { createFakeIncomingShares } from '../../device/createFakeIncomingShares';
import { toLocalFile } from './files';

interface ShareMessage {
  text?: string;
  subject?: string;
  files?: File[];
}

/** Receives the shares that public/share.html posts. */
export function createSimulatedShares(): IncomingShares {
  const incomingShares = createFakeIncomingShares();
  const channel = new BroadcastChannel('simulated-shares');

  channel.onmessage = (event: MessageEvent<ShareMessage>) => {
    const { text, subject, files = [] } = event.data;
    incomingShares.deliverShare({
      text: text || null,
      subject: subject || null,
      files: files.filter(file => file.size <= MAX_FILE_BYTES).map(toLocalFile),
      rejectedFiles: files
        .filter(file => file.size > MAX_FILE_BYTES)
        .map(({ name }) => ({ name, reason: 'tooLarge' })),
    });
  };
  return incomingShares;
}
