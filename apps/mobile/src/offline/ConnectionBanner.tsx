import CloudOff from 'lucide-react-native/icons/cloud-off';
import Hourglass from 'lucide-react-native/icons/hourglass';
import type { RequestError } from '../api/requestError';
import Banner from '../components/Banner';
import { selectIsOffline, selectIsSlow } from '../store/connection';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { retryQueries } from '../sync/connectionActions';

interface Props {
  /** The error of the query whose cached data is on screen. */
  error?: RequestError;
}

/** Says why the content below it may be out of date. */
export default function ConnectionBanner({ error }: Props) {
  const dispatch = useAppDispatch();
  const isOffline = useAppSelector(selectIsOffline);
  const isSlow = useAppSelector(selectIsSlow);
  const actions = [
    { label: 'Retry', onPress: () => void dispatch(retryQueries()) },
  ];

  if (isOffline) {
    return (
      <Banner
        tone="warning"
        icon={CloudOff}
        message="Offline. Showing what's on this phone."
        actions={actions}
      />
    );
  }
  if (isSlow) {
    return (
      <Banner
        tone="warning"
        icon={Hourglass}
        message="Tuckaway is slow to respond."
        actions={actions}
      />
    );
  }
  if (error && !error.isUnreachable) {
    return (
      <Banner
        tone="error"
        message={`Couldn't refresh. ${error.message}`}
        actions={actions}
      />
    );
  }
  return null;
}
