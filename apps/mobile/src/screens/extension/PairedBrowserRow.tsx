import type { PairedBrowser } from '@tuckaway/contract';
import Laptop from 'lucide-react-native/icons/laptop';
import { useRevokeBrowserMutation } from '../../api/browsers';
import ConfirmButton from '../../components/ConfirmButton';
import ListRow from '../../components/ListRow';
import { useReportOutcome } from '../../components/useReportOutcome';
import { formatDay } from '../../utils/formatDate';

interface Props {
  browser: PairedBrowser;
}

export default function PairedBrowserRow({
  browser: { id, name, pairedAt, lastUsedAt },
}: Props) {
  const [revokeBrowser, { isLoading }] = useRevokeBrowserMutation();
  const reportOutcome = useReportOutcome();

  return (
    <ListRow
      accessible
      icon={Laptop}
      title={name}
      subtitle={`Paired ${formatDay(pairedAt)}\nLast used ${formatDay(lastUsedAt)}`}
      action={
        <ConfirmButton
          label="Revoke"
          target={name}
          message="It can no longer save or search until you pair it again. Everything you've already saved stays."
          isLoading={isLoading}
          onConfirm={() => reportOutcome(revokeBrowser(id), `${name} revoked`)}
        />
      }
    />
  );
}
