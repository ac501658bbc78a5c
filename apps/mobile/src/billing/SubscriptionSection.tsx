import type { Subscription } from '@tuckaway/contract';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import CreditCard from 'lucide-react-native/icons/credit-card';
import ExternalLink from 'lucide-react-native/icons/external-link';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { Linking } from 'react-native';
import { useBilling } from '../api/billing';
import Card from '../components/Card';
import Icon from '../components/Icon';
import type { TileAppearance } from '../components/IconTile';
import InfoRow from '../components/InfoRow';
import ListRow from '../components/ListRow';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';
import { describeSubscription } from './describeSubscription';
import RestorePurchasesRow from './RestorePurchasesRow';
import { getManagementUrl, STORE_NAMES } from './storeDetails';

const ACTIVE_TILE: TileAppearance = { icon: CalendarClock, tint: 'green' };
const PROBLEM_TILE: TileAppearance = { icon: TriangleAlert, tint: 'yellow' };

function StatusCard({ subscription }: { subscription: Subscription }) {
  const tile = subscription.status === 'active' ? ACTIVE_TILE : PROBLEM_TILE;
  return (
    <Card isPadded={false}>
      <InfoRow {...tile} {...describeSubscription(subscription)} />
    </Card>
  );
}

function ManageRow({ subscription }: { subscription: Subscription }) {
  const dispatch = useAppDispatch();

  function openStore() {
    Linking.openURL(getManagementUrl(subscription)).catch(() => {
      dispatch(
        showSnackbar({
          text: `Couldn't open ${STORE_NAMES[subscription.store]}.`,
        }),
      );
    });
  }

  return (
    <ListRow
      icon={CreditCard}
      title="Manage subscription"
      trailing={<Icon icon={ExternalLink} size={20} color="outline" />}
      onPress={openStore}
    />
  );
}

/** The subscription's state and Manage subscription, if there is one, and Restore purchases. */
export default function SubscriptionSection() {
  const subscription = useBilling().data?.subscription;

  return (
    <>
      {subscription && <StatusCard subscription={subscription} />}
      <Card isPadded={false}>
        {subscription && <ManageRow subscription={subscription} />}
        <RestorePurchasesRow />
      </Card>
    </>
  );
}
