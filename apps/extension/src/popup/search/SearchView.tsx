import { MAX_QUERY_LENGTH } from '@tuckaway/contract';
import { Search } from 'lucide-preact';
import { useState } from 'preact/hooks';
import { focusOnMount } from '../components/focusOnMount';
import QueueList from '../queue/QueueList';
import FilterChips from './FilterChips';
import { moveFocus } from './moveFocus';
import SearchResults from './SearchResults';
import ShortcutHint from './ShortcutHint';
import { NO_FILTERS, useSearch } from './useSearch';

export default function SearchView() {
  const [text, setText] = useState('');
  const [filters, setFilters] = useState(NO_FILTERS);
  const search = useSearch(text, filters);
  const hasText = text.trim() !== '';
  const hasFilters = filters.isLiked || filters.sources.length > 0;

  function changeText(newText: string) {
    setText(newText);
    if (!newText) setFilters({ ...filters, literalTypes: [] });
  }

  return (
    <main
      className="search"
      onKeyDown={event => moveFocus(event, '[type=search], .result')}
    >
      <search>
        <label className="search-bar">
          <Search size={20} />
          <input
            type="search"
            ref={focusOnMount}
            aria-label="Search your saves"
            placeholder="Describe what you saved"
            maxLength={MAX_QUERY_LENGTH}
            value={text}
            onInput={event => changeText(event.currentTarget.value)}
          />
          {!text && <ShortcutHint />}
        </label>
        <FilterChips
          filters={filters}
          response={search.data}
          onChange={setFilters}
        />
      </search>
      <div className="content">
        {!hasText && !hasFilters && <QueueList />}
        <SearchResults
          search={search}
          hasText={hasText}
          hasFilters={hasFilters}
          onClearFilters={() => setFilters(NO_FILTERS)}
        />
      </div>
    </main>
  );
}
