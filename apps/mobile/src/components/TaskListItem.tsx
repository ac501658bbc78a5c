import Square from 'lucide-react-native/icons/square';
import SquareCheck from 'lucide-react-native/icons/square-check';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { spacing, typography } from '../theme';
import Icon from './Icon';

interface Props {
  isChecked: boolean;
  children: ReactNode;
}

/** A read-only item of a Markdown task list. */
export default function TaskListItem({ isChecked, children }: Props) {
  const { fontScale } = useWindowDimensions();
  const lineHeight = typography.body.lineHeight * fontScale;

  return (
    <View style={styles.item}>
      <View
        accessible
        role="img"
        aria-label={isChecked ? 'Done' : 'Not done'}
        style={[styles.marker, { height: lineHeight }]}
      >
        <Icon
          icon={isChecked ? SquareCheck : Square}
          size={18}
          color="textMuted"
        />
      </View>
      <View style={styles.content}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  item: { flexDirection: 'row', gap: spacing.sm },
  marker: { justifyContent: 'center' },
  content: { flex: 1 },
});
