import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import type { BrowserSession } from '@tuckaway/contract';
import type { AxiosInstance } from 'axios';
import { createContext, use, useMemo, useState, type ReactNode } from 'react';
import { createHttpClient } from '../shared/httpClient';

const SessionContext = createContext<
  (BrowserSession & { httpClient: AxiosInstance }) | null
>(null);

export function useSession() {
  const session = use(SessionContext);
  if (!session) throw new Error('useSession requires a SessionProvider.');
  return session;
}

/** Offline, a request fails at once instead of pausing, since the popup is open for seconds. */
function createQueryClient(): QueryClient {
  return new QueryClient({
    defaultOptions: {
      queries: { networkMode: 'always', retry: false },
      mutations: { networkMode: 'always' },
    },
  });
}

interface Props {
  session: BrowserSession;
  children: ReactNode;
}

export default function SessionProvider({ session, children }: Props) {
  const [queryClient] = useState(createQueryClient);
  const value = useMemo(
    () => ({ ...session, httpClient: createHttpClient(session.token) }),
    [session],
  );

  return (
    <SessionContext value={value}>
      <QueryClientProvider client={queryClient}>{children}</QueryClientProvider>
    </SessionContext>
  );
}
