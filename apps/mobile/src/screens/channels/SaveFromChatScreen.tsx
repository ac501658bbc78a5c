import MessageCircleOff from 'lucide-react-native/icons/message-circle-off';
import { useListChannelsQuery } from '../../api/channels';
import { toQueryResult } from '../../api/queryResult';
import EmptyState from '../../components/EmptyState';
import FallbackScreen from '../../components/FallbackScreen';
import Screen from '../../components/Screen';
import ScreenHeader from '../../components/ScreenHeader';
import ScreenIntroduction from '../../components/ScreenIntroduction';
import ConnectionBanner from '../../offline/ConnectionBanner';
import ChatTips from './ChatTips';
import ConnectedChannel from './ConnectedChannel';
import DisconnectedChannel from './DisconnectedChannel';
import MessageUsage from './MessageUsage';

const TITLE = 'Save from chat';

export default function SaveFromChatScreen() {
  const query = useListChannelsQuery(undefined);
  const channels = toQueryResult(query, query.data?.channels);
  const header = <ScreenHeader title={TITLE} />;

  if (!channels.data) return <FallbackScreen title={TITLE} query={channels} />;
  if (channels.data.length === 0) {
    return (
      <Screen header={header}>
        <EmptyState
          icon={MessageCircleOff}
          title="No chat apps yet"
          message="Tuckaway isn't on Telegram or WhatsApp yet. You can still save from them with the Share button."
        />
      </Screen>
    );
  }

  return (
    <Screen header={header}>
      <ConnectionBanner error={channels.error} />
      <ScreenIntroduction>
        Forward a link or a screenshot to Tuckaway and it is saved at once.
      </ScreenIntroduction>
      {channels.data.map(({ channel, state }) =>
        state === 'connected' ? (
          <ConnectedChannel key={channel} channel={channel} />
        ) : (
          <DisconnectedChannel
            key={channel}
            channel={channel}
            isBlocked={state === 'blocked'}
          />
        ),
      )}
      <MessageUsage />
      <ChatTips />
    </Screen>
  );
}
