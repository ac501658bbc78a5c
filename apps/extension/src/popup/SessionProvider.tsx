import { QueryClient, QueryClientProvider } from '@tanstack/preact-query';
import type { BrowserSession } from '@tuckaway/contract';
import { createContext, type ComponentChildren } from 'preact';
import { useContext, useMemo, useState } from 'preact/hooks';
import { createApiClient, type ApiClient } from '../shared/apiClient';

const SessionContext = createContext<
  (BrowserSession & { api: ApiClient }) | null
>(null);

export function useSession() {
  const session = useContext(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider.');
  return session;
}

/** Offline, a request fails at once instead of pausing, since the popup is open for seconds. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: {
        networkMode: 'always',
        retry: false,
        refetchOnReconnect: true,
      },
      mutations: { networkMode: 'always' },
    },
  });
}

interface Props {
  session: BrowserSession;
  children: ComponentChildren;
}

export default function SessionProvider({ session, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(
    () => ({ ...session, api: createApiClient(session.token) }),
    [session],
  );

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
