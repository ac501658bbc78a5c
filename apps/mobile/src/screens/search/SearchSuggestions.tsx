import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Heart from 'lucide-react-native/icons/heart';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import IconTile from '../../components/IconTile';
import ListRow from '../../components/ListRow';
import SectionHeader from '../../components/SectionHeader';
import { spacing } from '../../theme';
import RecentSearches from './RecentSearches';

const EXAMPLES = [
  {
    query: 'quick dinner idea',
    hint: 'Use your own words',
    icon: Sparkles,
    tint: 'purple',
  },
  {
    query: 'last week',
    hint: 'Say when you saved it',
    icon: CalendarDays,
    tint: 'blue',
  },
  {
    query: 'liked from Instagram',
    hint: 'Say where it came from',
    icon: Heart,
    tint: 'red',
  },
] as const;

interface Props {
  onSelect: (query: string) => void;
}

export default function SearchSuggestions({ onSelect }: Props) {
  return (
    <View style={styles.sections}>
      <RecentSearches onSelect={onSelect} />
      <SectionHeader title="Try searching for" />
      <Card isPadded={false}>
        {EXAMPLES.map(({ query, hint, icon, tint }) => (
          <ListRow
            key={query}
            title={`“${query}”`}
            subtitle={hint}
            leading={<IconTile icon={icon} tint={tint} />}
            trailing={null}
            onPress={() => onSelect(query)}
          />
        ))}
      </Card>
    </View>
  );
}

const styles = StyleSheet.create({
  sections: { gap: spacing.sm },
});
