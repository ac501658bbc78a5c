import { SOURCE_LABELS, type Channel } from '@tuckaway/contract';
import Check from 'lucide-react-native/icons/check';
import { useDisconnectChannelMutation } from '../../api/channels';
import Button from '../../components/Button';
import ConfirmDialog from '../../components/ConfirmDialog';
import { useModal } from '../../components/useModal';
import { useReportOutcome } from '../../components/useReportOutcome';
import ChannelCard from './ChannelCard';

interface Props {
  channel: Channel;
}

export default function ConnectedChannel({ channel }: Props) {
  const [disconnectChannel, { isLoading }] = useDisconnectChannelMutation();
  const reportOutcome = useReportOutcome();
  const dialog = useModal();
  const name = SOURCE_LABELS[channel];

  return (
    <>
      <ChannelCard
        channel={channel}
        status="Connected"
        statusIcon={Check}
        action={
          <Button
            variant="text"
            label="Disconnect"
            accessibilityLabel={`Disconnect ${name}`}
            isLoading={isLoading}
            onPress={dialog.open}
          />
        }
      />
      <ConfirmDialog
        modal={dialog}
        title={`Disconnect ${name}?`}
        message={`What you forward from ${name} will no longer be saved. Everything you've already saved stays.`}
        confirmLabel="Disconnect"
        isDestructive
        onConfirm={() =>
          reportOutcome(disconnectChannel(channel), `${name} disconnected`)
        }
      />
    </>
  );
}
