import {
  SOURCE_LABELS,
  SOURCES,
  type SearchFacets,
  type Source,
} from '@tuckaway/contract';
import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import { useState } from 'react';
import Icon from '../../../components/Icon';
import ListRow from '../../../components/ListRow';
import { sourceGlyphs } from '../../../components/sourceGlyphs';
import Text from '../../../components/Text';
import { formatCount } from '../../../utils/formatCount';

interface Props {
  selectedSources: Source[];
  /** `undefined` until a search has answered. */
  counts: SearchFacets['source'] | undefined;
  onToggle: (source: Source) => void;
}

export default function SourceOptions({
  selectedSources,
  counts,
  onToggle,
}: Props) {
  const getCount = (source: Source) => counts?.[source] ?? 0;
  // Sorted once, so that no row moves under the user's finger.
  const [sortedSources] = useState(() =>
    [...SOURCES].sort((first, second) => getCount(second) - getCount(first)),
  );

  return sortedSources.map(source => {
    const label = SOURCE_LABELS[source];
    const isSelected = selectedSources.includes(source);
    return (
      <ListRow
        key={source}
        role="checkbox"
        aria-checked={isSelected}
        aria-label={
          counts
            ? `${label}, ${formatCount(getCount(source), 'result')}`
            : label
        }
        title={label}
        icon={sourceGlyphs[source]}
        trailing={
          <>
            {counts && (
              <Text variant="secondary" color="textMuted">
                {getCount(source).toLocaleString('en-US')}
              </Text>
            )}
            <Icon
              icon={isSelected ? SquareCheck : Square}
              size={22}
              color={isSelected ? 'primary' : 'outline'}
            />
          </>
        }
        onPress={() => onToggle(source)}
      />
    );
  });
}
