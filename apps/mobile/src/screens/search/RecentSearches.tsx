import Clock from 'lucide-react-native/icons/clock';
import X from 'lucide-react-native/icons/x';
import Card from '../../components/Card';
import IconButton from '../../components/IconButton';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { useAppDispatch, useAppSelector } from '../../store/hooks';
import {
  clearRecentSearches,
  removeRecentSearch,
  selectRecentSearches,
} from '../../store/recentSearches';

interface Props {
  onSelect: (query: string) => void;
}

export default function RecentSearches({ onSelect }: Props) {
  const dispatch = useAppDispatch();
  const queries = useAppSelector(selectRecentSearches);
  if (queries.length === 0) return null;

  return (
    <>
      <SectionHeader
        title="Recent searches"
        action={{
          label: 'Clear all',
          onPress: () => dispatch(clearRecentSearches()),
        }}
      />
      <Card isPadded={false}>
        {queries.map(query => (
          <ListRow
            key={query}
            title={query}
            icon={Clock}
            trailing={null}
            onPress={() => onSelect(query)}
            action={
              <IconButton
                icon={X}
                size={18}
                color="textMuted"
                label={`Remove ${query} from recent searches`}
                onPress={() => dispatch(removeRecentSearch(query))}
              />
            }
          />
        ))}
      </Card>
    </>
  );
}
