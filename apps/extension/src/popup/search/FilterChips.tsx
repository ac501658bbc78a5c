import type { QueryFilterType, SearchResponse } from '@tuckaway/contract';
import { Heart, X } from 'lucide-preact';
import SourceFilter from './SourceFilter';
import type { SearchFilters } from './useSearch';

interface Props {
  filters: SearchFilters;
  response: SearchResponse | undefined;
  onChange: (filters: SearchFilters) => void;
}

/** Returns the phrases of the text that the server read as filters, such as "last week". */
function listFilterPhrases({
  dateRange,
  queryFilters,
}: SearchResponse): { type: QueryFilterType; phrase: string }[] {
  return dateRange
    ? [{ type: 'date', phrase: dateRange.datePhrase }, ...queryFilters]
    : queryFilters;
}

export default function FilterChips({ filters, response, onChange }: Props) {
  const phrases = response ? listFilterPhrases(response) : [];

  return (
    <div className="chips">
      <SourceFilter
        selectedSources={filters.sources}
        counts={response?.facets.source}
        onChange={sources => onChange({ ...filters, sources })}
      />
      <button
        className="chip"
        data-selected={filters.isLiked}
        aria-pressed={filters.isLiked}
        onClick={() => onChange({ ...filters, isLiked: !filters.isLiked })}
      >
        <Heart size={16} /> Liked
      </button>
      {phrases.map(({ type, phrase }) => (
        <button
          key={phrase}
          className="chip"
          data-selected
          aria-label={`Remove filter: ${phrase}`}
          onClick={() =>
            onChange({
              ...filters,
              literalTypes: [...filters.literalTypes, type],
            })
          }
        >
          {phrase} <X size={16} />
        </button>
      ))}
    </div>
  );
}
