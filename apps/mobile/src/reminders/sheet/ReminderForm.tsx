import { useNavigation } from '@react-navigation/native';
import type { Reminder } from '@tuckaway/contract';
import { useEffect, useRef, useState } from 'react';
import { useSaveReminderMutation } from '../../api/reminders';
import { toRequestError } from '../../api/requestError';
import Banner from '../../components/Banner';
import Button from '../../components/Button';
import type { ModalController } from '../../components/useModal';
import { useAppDispatch } from '../../store/hooks';
import { showSnackbar } from '../../store/snackbar';
import { requestNotificationPermission } from '../notifications/notificationState';
import {
  formatReminderTime,
  getEarliestChoice,
  listQuickChoices,
} from '../reminderTimes';
import ChannelChoices from './ChannelChoices';
import TimeChoices from './TimeChoices';
import type { ChannelOption } from './useChannelOptions';

interface Props {
  modal: ModalController;
  itemId: string;
  reminder: Reminder | undefined;
  channelOptions: ChannelOption[];
}

function getInitialTime(reminder: Reminder | undefined, now: Date): Date {
  const time = reminder && new Date(reminder.fireAt);
  return time && time > now ? time : getEarliestChoice(now).time;
}

export default function ReminderForm({
  modal,
  itemId,
  reminder,
  channelOptions,
}: Props) {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const [saveReminder, { error, isLoading }] = useSaveReminderMutation();
  const [openedAt] = useState(() => new Date());
  const [time, setTime] = useState(() => getInitialTime(reminder, openedAt));
  const [preferredChannel, setPreferredChannel] = useState(reminder?.channel);
  const channel =
    channelOptions.find(
      option => option.channel === preferredChannel && !option.requiresUpgrade,
    )?.channel ?? 'push';

  const isMountedRef = useRef(false);
  useEffect(() => {
    isMountedRef.current = true;
    return () => {
      isMountedRef.current = false;
    };
  }, []);

  async function submitForm() {
    if (channel === 'push') await dispatch(requestNotificationPermission());
    const fireAt = time.toISOString();
    const result = await saveReminder({
      id: reminder?.id,
      itemId,
      fireAt,
      channel,
    });
    if (!result.error) {
      modal.close();
      dispatch(
        showSnackbar({ text: `Reminder set: ${formatReminderTime(time)}` }),
      );
    } else if (!isMountedRef.current) {
      // The sheet, and with it the error banner, was closed during the request.
      const { message } = toRequestError(result.error);
      dispatch(showSnackbar({ text: `Reminder not saved. ${message}` }));
    }
  }

  function openUpgrade() {
    modal.closeThen(() =>
      navigation.navigate('Upgrade', { reason: 'chatReminder' }),
    );
  }

  return (
    <>
      <TimeChoices
        quickChoices={listQuickChoices(openedAt)}
        value={time}
        onChange={setTime}
      />
      <ChannelChoices
        options={channelOptions}
        value={channel}
        onChange={setPreferredChannel}
        onUpgrade={openUpgrade}
      />
      {error && <Banner tone="error" message={toRequestError(error).message} />}
      <Button
        label={
          reminder?.state === 'scheduled' ? 'Save changes' : 'Set reminder'
        }
        isLoading={isLoading}
        onPress={() => void submitForm()}
      />
    </>
  );
}
