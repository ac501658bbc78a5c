import type { PairedBrowser } from '@tuckaway/contract';
import Laptop from 'lucide-react-native/icons/laptop';
import { useRevokeBrowserMutation } from '../../api/browsers';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import ListRow from '../../components/ListRow';
import { useModal } from '../../components/useModal';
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
  const dialog = useModal();

  return (
    <>
      <ListRow
        icon={Laptop}
        title={name}
        subtitle={`Paired ${formatDay(pairedAt)}\nLast used ${formatDay(lastUsedAt)}`}
        action={
          <Button
            variant="text"
            label="Revoke"
            accessibilityLabel={`Revoke ${name}`}
            isLoading={isLoading}
            onPress={dialog.open}
          />
        }
      />
      <ConfirmDialog
        modal={dialog}
        title={`Revoke ${name}?`}
        message="It can no longer save or search until you pair it again. Everything you've already saved stays."
        confirmLabel="Revoke"
        isDestructive
        onConfirm={() => reportOutcome(revokeBrowser(id), `${name} revoked`)}
      />
    </>
  );
}
