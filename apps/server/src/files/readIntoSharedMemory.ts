/** Without shared memory, each thread task would receive its own copy of the file. */
export async function readIntoSharedMemory(
  content: AsyncIterable<Buffer>,
  byteCount: number,
): Promise<Buffer> {
  const bytes = Buffer.from(new SharedArrayBuffer(byteCount));
  let offset = 0;
  for await (const chunk of content) {
    offset += chunk.copy(bytes, offset);
  }
  return bytes;
}
