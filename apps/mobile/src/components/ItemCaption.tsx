import type { ItemSummary, Source } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import { selectQueuedSave } from '../offline/outbox';
import { useAppSelector } from '../store/hooks';
import { spacing } from '../theme';
import Icon from './Icon';
import { sourceGlyphs } from './sourceGlyphs';
import Text from './Text';
import { useElapsedTime } from './useElapsedTime';

const STATUS_CAPTIONS = {
  queued: { label: 'Queued', color: 'onWarningContainer' },
  refused: { label: 'Not saved', color: 'error' },
  processing: { label: 'Sorting…', color: 'primary' },
  failed: { label: "Couldn't be read", color: 'error' },
} as const;

interface Props {
  item: ItemSummary;
  /** Replaces the category's name. */
  caption?: string;
}

/** For a web link, the chat that it was forwarded from says more than a globe. */
function getDisplaySource({ source, agentChannel }: ItemSummary): Source {
  return source === 'web' ? (agentChannel ?? source) : source;
}

export default function ItemCaption({ item, caption }: Props) {
  const isRefused = useAppSelector(state =>
    Boolean(selectQueuedSave(state, item.id)?.failure),
  );
  const elapsedTime = useElapsedTime(item.savedAt);
  const status = isRefused ? 'refused' : item.status;
  const label = caption ?? item.categoryName;

  return (
    <View style={styles.row}>
      <Icon
        icon={sourceGlyphs[getDisplaySource(item)]}
        size={14}
        color="textMuted"
      />
      {status === 'ready' ? (
        <>
          {label ? (
            <Text
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              style={styles.label}
            >
              {label} ·
            </Text>
          ) : null}
          <Text variant="caption" color="textMuted" style={styles.time}>
            {elapsedTime}
          </Text>
        </>
      ) : (
        <Text
          variant="captionStrong"
          color={STATUS_CAPTIONS[status].color}
          style={styles.label}
        >
          {STATUS_CAPTIONS[status].label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  label: { flexShrink: 1 },
  time: { flexShrink: 0, maxWidth: '65%' },
});
