import {
  SOURCE_LABELS,
  type Reminder,
  type ReminderChannel,
} from '@tuckaway/contract';
import Bell from 'lucide-react-native/icons/bell';
import Mail from 'lucide-react-native/icons/mail';
import { brandGlyphs } from '../components/brandGlyphs';
import type { Glyph } from '../components/Icon';

export const CHANNEL_APPEARANCES: Record<
  ReminderChannel,
  { label: string; icon: Glyph }
> = {
  push: { label: 'Notification', icon: Bell },
  email: { label: 'Email', icon: Mail },
  telegram: { label: SOURCE_LABELS.telegram, icon: brandGlyphs.telegram },
  whatsapp: { label: SOURCE_LABELS.whatsapp, icon: brandGlyphs.whatsapp },
};

export function describeChannel({
  channel,
  deliveryChannel,
}: Reminder): string {
  const { label } = CHANNEL_APPEARANCES[deliveryChannel];
  return channel === deliveryChannel
    ? label
    : `${label} instead of ${CHANNEL_APPEARANCES[channel].label}`;
}
