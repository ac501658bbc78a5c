import type { Item } from '@tuckaway/contract';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import Card from '../../components/Card';
import Icon from '../../components/Icon';
import ListRow from '../../components/ListRow';
import Text from '../../components/Text';
import { spacing } from '../../theme';
import { getFirstBlock } from '../../utils/splitTextIntoBlocks';
import { TEXT_FIELD_LABELS } from './describeItem';
import ReadAllButton from './ReadAllButton';

const MAX_EXCERPT_LENGTH = 600;

interface Props {
  item: Item;
  field: 'ocrText' | 'pageText';
}

export default function ExtractedTextCard({ item, field }: Props) {
  const [isExpanded, setIsExpanded] = useState(false);
  const text = item[field];
  if (!text) return null;

  const excerpt = getFirstBlock(text, MAX_EXCERPT_LENGTH);
  const isTruncated = excerpt.length < text.length;

  return (
    <Card isPadded={false}>
      <ListRow
        title={TEXT_FIELD_LABELS[field]}
        aria-expanded={isExpanded}
        trailing={
          <Icon icon={isExpanded ? ChevronUp : ChevronDown} size={20} />
        }
        onPress={() => setIsExpanded(!isExpanded)}
      />
      {isExpanded && (
        <View style={styles.content}>
          <Text variant="secondary" color="textMuted" selectable>
            {isTruncated ? `${excerpt.trimEnd()} …` : text}
          </Text>
          {isTruncated && <ReadAllButton itemId={item.id} field={field} />}
        </View>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  content: {
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingBottom: spacing.lg,
  },
});
