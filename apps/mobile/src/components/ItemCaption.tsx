import {
  truncateText,
  type ItemSummary,
  type Source,
} from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import { selectQueuedSave } from '../offline/outbox';
import { useAppSelector } from '../store/hooks';
import { spacing } from '../theme';
import Icon from './Icon';
import { sourceGlyphs } from './sourceGlyphs';
import Text from './Text';
import { useElapsedTime } from './useElapsedTime';

const NO_BREAK_SPACE = '\u00A0';
const MAX_LABEL_LENGTH = 22;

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
  const elapsedTime = useElapsedTime(item.savedAt).replaceAll(
    ' ',
    NO_BREAK_SPACE,
  );
  const status = isRefused ? 'refused' : item.status;
  const label = truncateText(
    caption ?? item.categoryName ?? '',
    MAX_LABEL_LENGTH,
  );

  return (
    <View style={styles.row}>
      <View style={styles.icon}>
        <Icon
          icon={sourceGlyphs[getDisplaySource(item)]}
          size={14}
          color="textMuted"
        />
      </View>
      {status === 'ready' ? (
        <Text variant="caption" color="textMuted" style={styles.text}>
          {[label, elapsedTime].filter(Boolean).join(' · ')}
        </Text>
      ) : (
        <Text
          variant="captionStrong"
          color={STATUS_CAPTIONS[status].color}
          style={styles.text}
        >
          {STATUS_CAPTIONS[status].label}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: spacing.xs },
  // Centers the icon on the first line.
  icon: { paddingTop: 1 },
  text: { flex: 1 },
});
