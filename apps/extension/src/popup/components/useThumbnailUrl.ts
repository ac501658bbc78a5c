import { skipToken, useQuery } from '@tanstack/react-query';
import { useSession } from '../SessionProvider';

/** An `img` cannot send the token. The object URLs are released with the popup. */
export function useThumbnailUrl(
  thumbnailPath?: string | null,
): string | undefined {
  const { httpClient } = useSession();

  async function fetchObjectUrl(path: string) {
    const { data } = await httpClient.get<Blob>(path, { responseType: 'blob' });
    return URL.createObjectURL(data);
  }

  return useQuery({
    queryKey: ['thumbnail', thumbnailPath],
    queryFn: thumbnailPath ? () => fetchObjectUrl(thumbnailPath) : skipToken,
    staleTime: Infinity,
  }).data;
}
