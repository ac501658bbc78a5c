import {
  SOURCE_LABELS,
  SOURCES,
  type SearchFacets,
  type Source,
} from '@tuckaway/contract';
import { ChevronDown } from 'lucide-preact';
import { useId } from 'preact/hooks';
import { formatCount } from '../phoneModules';
import SourceIcon from '../components/SourceIcon';
import { moveFocus } from './moveFocus';

interface Props {
  selectedSources: Source[];
  counts: SearchFacets['source'] | undefined;
  onChange: (sources: Source[]) => void;
}

function getChipLabel(sources: Source[]): string {
  if (sources.length > 1) return formatCount(sources.length, 'source');
  return sources[0] ? SOURCE_LABELS[sources[0]] : 'Source';
}

export default function SourceFilter({
  selectedSources,
  counts,
  onChange,
}: Props) {
  const menuId = useId();

  function toggleSource(source: Source) {
    onChange(
      selectedSources.includes(source)
        ? selectedSources.filter(selected => selected !== source)
        : [...selectedSources, source],
    );
  }

  return (
    <div onKeyDown={event => moveFocus(event, 'button, input')}>
      <button
        className="chip"
        data-selected={selectedSources.length > 0}
        popoverTarget={menuId}
      >
        {getChipLabel(selectedSources)} <ChevronDown size={16} />
      </button>
      <div
        id={menuId}
        popover="auto"
        role="group"
        aria-label="Sources"
        className="menu"
      >
        {SOURCES.map(source => (
          <label key={source}>
            <SourceIcon source={source} size={16} />
            <span className="item-text">{SOURCE_LABELS[source]}</span>
            {counts && <span className="caption">{counts[source] ?? 0}</span>}
            <input
              type="checkbox"
              checked={selectedSources.includes(source)}
              onChange={() => toggleSource(source)}
            />
          </label>
        ))}
        <button
          className="button text small"
          popoverTarget={menuId}
          popoverTargetAction="hide"
        >
          Done
        </button>
      </div>
    </div>
  );
}
