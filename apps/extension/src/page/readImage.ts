/**
 * Runs in the tab, with the page's cookies, and returns the image as a data URL.
 * Chrome serializes this function, so it must not refer to anything outside itself.
 */
export async function readImage(
  imageUrl: string,
  { maxByteCount, timeoutMs }: { maxByteCount: number; timeoutMs: number },
): Promise<string | null> {
  const response = await fetch(imageUrl, {
    cache: 'force-cache',
    signal: AbortSignal.timeout(timeoutMs),
  });
  const image = await response.blob();
  if (
    !response.ok ||
    !image.type.startsWith('image/') ||
    image.size > maxByteCount
  )
    return null;

  return new Promise(resolve => {
    const reader = new FileReader();
    reader.onloadend = () =>
      resolve(typeof reader.result === 'string' ? reader.result : null);
    reader.readAsDataURL(image);
  });
}
