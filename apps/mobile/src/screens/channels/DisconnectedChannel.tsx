import { SOURCE_LABELS, type Channel } from '@tuckaway/contract';
import { useCreateLinkCodeMutation } from '../../api/channels';
import { toRequestError } from '../../api/requestError';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import ChannelCard from './ChannelCard';
import PendingChannel from './PendingChannel';

interface Props {
  channel: Channel;
  /** The user blocked the bot in the chat app. */
  isBlocked: boolean;
}

export default function DisconnectedChannel({ channel, isBlocked }: Props) {
  const [createLinkCode, request] = useCreateLinkCodeMutation();
  const name = SOURCE_LABELS[channel];
  const requestCode = () => void createLinkCode(channel);

  if (request.isSuccess) {
    return (
      <PendingChannel
        channel={channel}
        linkCode={request.data}
        requestedAtMs={request.startedTimeStamp}
        onRequestCode={requestCode}
      />
    );
  }

  return (
    <ChannelCard
      channel={channel}
      status={isBlocked ? 'Disconnected' : 'Not connected'}
      action={
        <Button
          variant="text"
          label="Connect"
          accessibilityLabel={`Connect ${name}`}
          isLoading={request.isLoading}
          onPress={requestCode}
        />
      }
    >
      {isBlocked && (
        <Banner
          tone="warning"
          message={`You blocked Tuckaway in ${name}. Unblock it in the chat to connect again.`}
        />
      )}
      {request.isError && (
        <Banner tone="error" message={toRequestError(request.error).message} />
      )}
    </ChannelCard>
  );
}
