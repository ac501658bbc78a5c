import Laptop from 'lucide-react-native/icons/laptop';
import { useListBrowsersQuery } from '../../api/browsers';
import { toQueryResult } from '../../api/queryResult';
import Card from '../../components/Card';
import FallbackScreen from '../../components/FallbackScreen';
import Footnote from '../../components/Footnote';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import SectionHeader from '../../components/SectionHeader';
import ConnectionBanner from '../../offline/ConnectionBanner';
import PairedBrowserRow from './PairedBrowserRow';
import PairingCard from './PairingCard';

const TITLE = 'Browser extension';

export default function BrowserExtensionScreen() {
  const query = useListBrowsersQuery(undefined, {
    refetchOnMountOrArgChange: true,
  });
  const browsers = toQueryResult(query, query.data?.browsers);

  if (!browsers.data) return <FallbackScreen title={TITLE} query={browsers} />;

  return (
    <Screen header={<ScreenHeader title={TITLE} />}>
      <ConnectionBanner error={browsers.error} />
      <ScreenIntroduction>
        Save any page in one click, and search your saves from Chrome on your
        computer.
      </ScreenIntroduction>
      <PairingCard browsers={browsers.data} />

      <SectionHeader title="Paired browsers" />
      <Card isPadded={false}>
        {browsers.data.length === 0 && (
          <ListRow
            accessible
            icon={Laptop}
            title="None yet"
            subtitle="Yours appears once you enter the code"
          />
        )}
        {browsers.data.map(browser => (
          <PairedBrowserRow key={browser.id} browser={browser} />
        ))}
      </Card>
      <Footnote>
        A paired browser can save and search. It cannot export, buy or delete
        your account, and it never reads your browsing history.
      </Footnote>
    </Screen>
  );
}
