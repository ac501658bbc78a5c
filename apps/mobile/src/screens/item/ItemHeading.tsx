import type { Item } from '@tuckaway/contract';
import { StyleSheet, View } from 'react-native';
import Icon from '../../components/Icon';
import { sourceGlyphs } from '../../components/sourceGlyphs';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { describeOrigin } from './describeItem';

// A longer title, such as a post's caption, is set in smaller type.
const MAX_LARGE_TITLE_LENGTH = 48;

export default function ItemHeading({ item }: { item: Item }) {
  return (
    <View style={styles.heading}>
      <Text
        role="heading"
        variant={
          item.title.length > MAX_LARGE_TITLE_LENGTH ? 'heading' : 'title'
        }
        selectable
      >
        {item.title}
      </Text>
      <View style={styles.origin}>
        <Icon icon={sourceGlyphs[item.source]} size={16} color="textMuted" />
        <Text variant="secondary" color="textMuted" style={styles.originText}>
          {describeOrigin(item)}
        </Text>
      </View>
      {item.description ? (
        <Text variant="secondary" numberOfLines={4}>
          {item.description}
        </Text>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: {
    gap: spacing.sm,
    paddingHorizontal: spacing.xs,
    paddingVertical: spacing.sm,
  },
  origin: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  originText: { flex: 1 },
});
