import type { Channel } from '@tuckaway/contract';
import type { FileStore, StoredFile } from '../../files/fileStore';
import { assertFileSize } from '../ChannelError';
import { getChannelAdapter, type ChannelAdapters } from '../enabledChannels';
import type { Attachment } from '../inbound/inboundEvent';

export interface DownloadDependencies {
  fileStore: FileStore;
  channelAdapters: ChannelAdapters;
}

async function* limitSize(
  chunks: AsyncIterable<Uint8Array>,
  maxMegabytes: number,
): AsyncGenerator<Buffer> {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    assertFileSize(size, maxMegabytes);
    yield Buffer.from(chunk);
  }
}

/** Streams the attachment into the file store. */
export async function downloadAttachment(
  { fileStore, channelAdapters }: DownloadDependencies,
  channel: Channel,
  { ref, size = 0 }: Attachment,
): Promise<StoredFile> {
  const adapter = getChannelAdapter(channelAdapters, channel);
  assertFileSize(size, adapter.maxFileMegabytes);
  return fileStore.writeFile(
    limitSize(await adapter.openAttachment(ref), adapter.maxFileMegabytes),
  );
}
