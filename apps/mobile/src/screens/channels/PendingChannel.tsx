import {
  LINK_CODE_LIFETIME_MINUTES,
  SOURCE_LABELS,
  type Channel,
  type LinkCodeResponse,
} from '@tuckaway/contract';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { Linking } from 'react-native';
import Button from '../../components/Button';
import OneTimeCode from '../../components/OneTimeCode';
import { useRemainingSeconds } from '../../components/useRemainingSeconds';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';
import ChannelCard from './ChannelCard';

interface Props {
  channel: Channel;
  linkCode: LinkCodeResponse;
  requestedAtMs: number;
  onRequestCode: () => void;
}

export default function PendingChannel({
  channel,
  linkCode,
  requestedAtMs,
  onRequestCode,
}: Props) {
  const dispatch = useAppDispatch();
  // `linkCode.expiresAt` is on the server's clock, which the device's clock may not match.
  const remainingSeconds = useRemainingSeconds(
    requestedAtMs + minutesToMilliseconds(LINK_CODE_LIFETIME_MINUTES),
  );
  const name = SOURCE_LABELS[channel];

  function openChat() {
    Linking.openURL(linkCode.chatUrl).catch(() => {
      dispatch(
        showSnackbar({
          text: `${name} couldn't be opened. Copy the code and send it yourself.`,
        }),
      );
    });
  }

  if (remainingSeconds === 0) {
    return (
      <ChannelCard channel={channel} status="Your code has expired">
        <Button
          variant="tonal"
          label="Get a new code"
          onPress={onRequestCode}
        />
      </ChannelCard>
    );
  }

  return (
    <ChannelCard channel={channel} status="Waiting for your message">
      <OneTimeCode
        instruction="Send this code to Tuckaway"
        code={linkCode.code}
        remainingSeconds={remainingSeconds}
      />
      <Button label={`Open ${name}`} onPress={openChat} />
    </ChannelCard>
  );
}
