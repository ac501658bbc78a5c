import Check from 'lucide-react-native/icons/check';
import Inbox from 'lucide-react-native/icons/inbox';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet, View } from 'react-native';
import type { SaveOutcome } from '../capture/saveOutcome';
import Button from '../components/Button';
import IconTile, { type TileAppearance } from '../components/IconTile';
import Text from '../components/Text';
import { useAnnouncement } from '../components/useAnnouncement';
import { radii, spacing } from '../theme';

const AUTO_CLOSE_DELAY_MS = 1_000;

const SAVED_TILE: TileAppearance = { icon: Check };
const KEPT_TILE: TileAppearance = { icon: Inbox, tint: 'yellow' };

interface Props {
  outcome: SaveOutcome;
  onUpgrade: () => void;
  onClose: () => void;
}

function describeOutcome(outcome: SaveOutcome) {
  switch (outcome.status) {
    case 'saved':
    case 'sending':
      return { tile: SAVED_TILE, title: 'Saved' };
    case 'duplicate':
      return { tile: SAVED_TILE, title: 'Already saved' };
    case 'offline':
      return {
        tile: SAVED_TILE,
        title: 'Saved',
        explanation:
          'It will be sorted the next time you open Tuckaway with a connection.',
      };
    case 'limitReached':
      return {
        tile: KEPT_TILE,
        title: 'Monthly limit reached',
        explanation:
          'This is kept on your phone, and is saved when you upgrade or next month.',
      };
    case 'refused':
      return {
        tile: KEPT_TILE,
        title: 'Kept on this phone',
        explanation: outcome.message,
      };
  }
}

/** An outcome that needs no explanation closes the card by itself. */
export default function ShareOutcome({ outcome, onUpgrade, onClose }: Props) {
  const { tile, title, explanation } = describeOutcome(outcome);
  const closeCard = useEffectEvent(onClose);
  useAnnouncement(title);

  useEffect(() => {
    if (explanation) return;
    const timer = setTimeout(() => closeCard(), AUTO_CLOSE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [explanation]);

  return (
    <>
      <View style={styles.message}>
        <IconTile {...tile} size={64} style={styles.tile} />
        <Text role="heading" variant="heading" align="center">
          {title}
        </Text>
        {explanation ? (
          <Text color="textMuted" align="center">
            {explanation}
          </Text>
        ) : null}
      </View>
      {outcome.status === 'limitReached' && (
        <Button label="Upgrade to Pro" onPress={onUpgrade} />
      )}
      {explanation ? (
        <Button variant="tonal" label="Done" onPress={onClose} />
      ) : null}
    </>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'center', gap: spacing.xs, padding: spacing.lg },
  tile: { marginBottom: spacing.sm, borderRadius: radii.full },
});
