/** Unlike joining the chunks at the end, this holds the content only once. */
export async function readIntoBuffer(
  content: AsyncIterable<Buffer>,
  byteCount: number,
): Promise<Buffer> {
  const bytes = Buffer.alloc(byteCount);
  let offset = 0;
  for await (const chunk of content) {
    offset += chunk.copy(bytes, offset);
  }
  return bytes;
}
