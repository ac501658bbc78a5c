import { SOURCE_LABELS, type Channel } from '@tuckaway/contract';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { brandGlyphs } from '../../components/brandGlyphs';
import Card from '../../components/Card';
import Icon, { type Glyph } from '../../components/Icon';
import IconTile from '../../components/IconTile';
import Text from '../../components/Text';
import { MIN_TOUCH_TARGET, spacing, type Tint } from '../../theme';

const CHANNEL_TINTS: Record<Channel, Tint> = {
  telegram: 'blue',
  whatsapp: 'green',
};

interface Props {
  channel: Channel;
  status: string;
  statusIcon?: Glyph;
  action?: ReactNode;
  children?: ReactNode;
}

export default function ChannelCard({
  channel,
  status,
  statusIcon,
  action,
  children,
}: Props) {
  const name = SOURCE_LABELS[channel];

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <IconTile
          icon={brandGlyphs[channel]}
          tint={CHANNEL_TINTS[channel]}
          size={44}
        />
        <View
          accessible
          aria-label={`${name}: ${status}`}
          aria-live="polite"
          style={styles.summary}
        >
          <Text variant="bodyStrong">{name}</Text>
          <View style={styles.status}>
            {statusIcon && <Icon icon={statusIcon} size={16} color="primary" />}
            <Text
              variant="secondary"
              color="textMuted"
              style={styles.statusText}
            >
              {status}
            </Text>
          </View>
        </View>
        {action ? <View style={styles.action}>{action}</View> : null}
      </View>
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  // With large text, the action wraps below the name.
  header: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.md,
    minHeight: MIN_TOUCH_TARGET,
  },
  summary: { flexGrow: 1, flexShrink: 1, maxWidth: '78%' },
  statusText: { flexShrink: 1 },
  status: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  action: { marginLeft: 'auto', marginRight: -spacing.sm },
});
