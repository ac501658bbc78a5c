import { skipToken, useQuery } from '@tanstack/preact-query';
import { useSession } from '../SessionProvider';

/** An `img` cannot send the token. The object URLs are released with the popup. */
export function useThumbnailUrl(
  thumbnailPath?: string | null,
): string | undefined {
  const { api } = useSession();

  async function fetchObjectUrl(path: string) {
    const response = await api.sendRequest(path);
    return URL.createObjectURL(await response.blob());
  }

  return useQuery({
    queryKey: ['thumbnail', thumbnailPath],
    queryFn: thumbnailPath ? () => fetchObjectUrl(thumbnailPath) : skipToken,
    staleTime: Infinity,
  }).data;
}
