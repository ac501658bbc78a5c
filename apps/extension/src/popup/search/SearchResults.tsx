import {
  BookmarkPlus,
  CircleAlert,
  CloudOff,
  Info,
  SearchX,
} from 'lucide-preact';
import { toRequestError } from '../../shared/requestError';
import { createResultRows } from '../phoneModules';
import Banner from '../components/Banner';
import Notice from '../components/Notice';
import RowSkeleton from '../components/RowSkeleton';
import ResultRow from './ResultRow';
import type { SearchQueryResult } from './useSearch';

const SKELETON_ROW_COUNT = 4;

interface Props {
  search: SearchQueryResult;
  hasText: boolean;
  hasFilters: boolean;
  onClearFilters: () => void;
}

function SearchError({ search }: Pick<Props, 'search'>) {
  const { isUnreachable, message } = toRequestError(search.error);
  return (
    <Notice
      icon={isUnreachable ? CloudOff : CircleAlert}
      tint={isUnreachable ? 'yellow' : 'red'}
      title={isUnreachable ? "You're offline" : "Search didn't work"}
      message={
        isUnreachable
          ? 'Search needs a connection. You can still save pages.'
          : message
      }
    >
      <button className="button tonal" onClick={() => void search.refetch()}>
        Retry
      </button>
    </Notice>
  );
}

function NoResults({
  hasText,
  hasFilters,
  onClearFilters,
}: Omit<Props, 'search'>) {
  if (!hasText && !hasFilters) {
    return (
      <Notice
        icon={BookmarkPlus}
        title="Nothing saved yet"
        message="Save this page, or right-click a link, an image or selected text."
      />
    );
  }
  return (
    <Notice
      icon={SearchX}
      title="Nothing matched"
      message={
        hasFilters
          ? 'Try describing it differently, or clear the filters.'
          : 'Try describing it differently.'
      }
    >
      {hasFilters && (
        <button className="button tonal" onClick={onClearFilters}>
          Clear filters
        </button>
      )}
    </Notice>
  );
}

export default function SearchResults({ search, ...criteria }: Props) {
  if (search.isError) return <SearchError search={search} />;
  if (!search.data) {
    return Array.from({ length: SKELETON_ROW_COUNT }, (_, index) => (
      <div key={index} className="card">
        <RowSkeleton />
      </div>
    ));
  }
  if (search.data.results.length === 0) return <NoResults {...criteria} />;

  const isRecentList = !criteria.hasText && !criteria.hasFilters;
  return (
    <>
      {search.data.notices.map(({ code, message }) => (
        <Banner key={code} tone="warning" icon={Info}>
          {message}
        </Banner>
      ))}
      {createResultRows(search.data).map(row =>
        row.type === 'heading' ? (
          <h2 key={row.key} className="section-title" aria-live="polite">
            {isRecentList ? 'Recent' : row.title}
          </h2>
        ) : (
          <ResultRow key={row.key} result={row} />
        ),
      )}
      {search.hasNextPage && (
        <button
          className="button text"
          onClick={() => void search.fetchNextPage()}
        >
          {search.isFetchingNextPage ? 'Loading…' : 'Show more'}
        </button>
      )}
    </>
  );
}
