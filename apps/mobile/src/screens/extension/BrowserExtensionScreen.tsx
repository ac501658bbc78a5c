import { StyleSheet } from 'react-native';
import { useListBrowsersQuery } from '../../api/browsers';
import { toQueryResult } from '../../api/queryResult';
import Card from '../../components/Card';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import SectionHeader from '../../components/SectionHeader';
import Text from '../../components/Text';
import ConnectionBanner from '../../offline/ConnectionBanner';
import { spacing } from '../../theme';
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
      {browsers.data.length === 0 ? (
        <Card>
          <Text color="textMuted">
            None yet. A browser appears here as soon as you enter the code.
          </Text>
        </Card>
      ) : (
        <Card isPadded={false}>
          {browsers.data.map(browser => (
            <PairedBrowserRow key={browser.id} browser={browser} />
          ))}
        </Card>
      )}
      <Text variant="caption" color="textMuted" style={styles.footnote}>
        A paired browser can save and search. It cannot export, buy or delete
        your account, and it never reads your browsing history.
      </Text>
    </Screen>
  );
}

const styles = StyleSheet.create({
  footnote: { paddingHorizontal: spacing.xs, paddingBottom: spacing.sm },
});
