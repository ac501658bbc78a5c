import { SOURCE_LABELS, type Channel } from '@tuckaway/contract';
import Check from 'lucide-react-native/icons/check';
import { useDisconnectChannelMutation } from '../../api/channels';
import ConfirmButton from '../../components/ConfirmButton';
import { useReportOutcome } from '../../components/useReportOutcome';
import ChannelCard from './ChannelCard';

interface Props {
  channel: Channel;
}

export default function ConnectedChannel({ channel }: Props) {
  const [disconnectChannel, { isLoading }] = useDisconnectChannelMutation();
  const reportOutcome = useReportOutcome();
  const name = SOURCE_LABELS[channel];

  return (
    <ChannelCard
      channel={channel}
      status="Connected"
      statusIcon={Check}
      action={
        <ConfirmButton
          label="Disconnect"
          target={name}
          message={`What you forward from ${name} will no longer be saved. Everything you've already saved stays.`}
          isLoading={isLoading}
          onConfirm={() =>
            reportOutcome(disconnectChannel(channel), `${name} disconnected`)
          }
        />
      }
    />
  );
}
