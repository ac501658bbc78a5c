import type { ReactNode } from 'react';
import { toRequestError } from '../api/requestError';
import ErrorState from './ErrorState';
import NotFoundState from './NotFoundState';
import OfflineState from './OfflineState';
import Skeleton from './Skeleton';

interface Props {
  query: { error?: unknown; refetch: () => unknown };
  skeleton?: ReactNode;
}

/** Shown in place of the content while `query` has no data. */
export default function QueryFallback({
  query,
  skeleton = <Skeleton />,
}: Props) {
  if (!query.error) return skeleton;

  const { code, isUnreachable, message } = toRequestError(query.error);
  if (code === 'not_found') return <NotFoundState />;

  const retryQuery = () => void query.refetch();
  return isUnreachable ? (
    <OfflineState onRetry={retryQuery} />
  ) : (
    <ErrorState message={message} onRetry={retryQuery} />
  );
}
