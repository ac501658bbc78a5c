import Route from 'lucide-react-native/icons/route';
import { toQueryResult } from '../../api/queryResult';
import { useListRoutingRulesQuery } from '../../api/routing';
import CardList from '../../components/CardList';
import EmptyState from '../../components/EmptyState';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import type { RootScreenProps } from '../../navigation/types';
import ConnectionBanner from '../../offline/ConnectionBanner';
import SortingRuleRow from './SortingRuleRow';

const TITLE = 'Sorting rules';

export default function SortingRulesScreen({
  navigation,
}: RootScreenProps<'SortingRules'>) {
  const query = useListRoutingRulesQuery(undefined);
  const rules = toQueryResult(query, query.data?.rules);
  if (!rules.data) return <FallbackScreen title={TITLE} query={rules} />;

  return (
    <Screen isScrollable={false} header={<ScreenHeader title={TITLE} />}>
      <CardList
        data={rules.data}
        keyExtractor={rule => rule.id}
        renderItem={({ item: rule }) => (
          <SortingRuleRow key={rule.id} rule={rule} />
        )}
        header={
          <>
            <ConnectionBanner error={rules.error} />
            {rules.data.length > 0 && (
              <ScreenIntroduction>
                Tuckaway learned these from you. Removing one leaves your saves
                where they are.
              </ScreenIntroduction>
            )}
          </>
        }
        empty={
          <EmptyState
            icon={Route}
            title="No rules yet"
            message="Move two similar saves to the same category, and the next ones will follow them."
            action={{
              label: 'See recent saves',
              onPress: () => navigation.popTo('Tabs', { screen: 'Home' }),
            }}
          />
        }
        onRefresh={rules.refetch}
      />
    </Screen>
  );
}
