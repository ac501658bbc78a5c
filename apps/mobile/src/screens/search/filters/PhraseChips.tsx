import type { SearchResponse } from '@tuckaway/contract';
import Heart from 'lucide-react-native/icons/heart';
import X from 'lucide-react-native/icons/x';
import Chip from '../../../components/Chip';
import type { Glyph } from '../../../components/Icon';
import type { FilterPhrase } from '../searchCriteria';
import { formatDateRange } from './dateFilter';
import { describeSources } from './describeSources';

interface Props {
  page: SearchResponse;
  onRemove: (phrase: FilterPhrase) => void;
}

interface PhraseChip extends FilterPhrase {
  label: string;
  icon?: Glyph;
}

function listPhraseChips({
  dateRange,
  queryFilters,
}: SearchResponse): PhraseChip[] {
  const chips: PhraseChip[] = queryFilters.map(filter =>
    filter.type === 'liked'
      ? { ...filter, label: 'Liked', icon: Heart }
      : { ...filter, ...describeSources(filter.sources) },
  );
  if (!dateRange) return chips;
  return [
    {
      type: 'date',
      phrase: dateRange.datePhrase,
      label: formatDateRange(dateRange),
    },
    ...chips,
  ];
}

/** The filters that the server read from the query's words. */
export default function PhraseChips({ page, onRemove }: Props) {
  return listPhraseChips(page).map(({ type, phrase, label, icon }) => (
    <Chip
      key={type}
      label={label}
      accessibilityLabel={`Remove ${label} filter`}
      icon={icon}
      isIconFilled={type === 'liked'}
      trailingIcon={X}
      isSelected
      onPress={() => onRemove({ type, phrase })}
    />
  ));
}
