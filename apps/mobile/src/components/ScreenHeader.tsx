import { useNavigation } from '@react-navigation/native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { spacing } from '../theme';
import IconButton from './IconButton';
import Text from './Text';

// The title has one line, which larger text would cut after a word.
const MAX_TITLE_SCALE = 1.3;

interface Props {
  title?: string;
  /** A tab's header has a large title and no back button. */
  variant?: 'stack' | 'tab';
  /** Replaces the back button. */
  leading?: ReactNode;
  actions?: ReactNode;
}

export default function ScreenHeader({
  title,
  variant = 'stack',
  leading,
  actions,
}: Props) {
  const navigation = useNavigation();
  const isTab = variant === 'tab';

  return (
    <View style={styles.header}>
      {!isTab &&
        (leading ?? (
          <IconButton
            icon={ArrowLeft}
            label="Back"
            onPress={() => navigation.goBack()}
          />
        ))}
      <View style={[styles.title, isTab && styles.tabTitle]}>
        {title ? (
          <Text
            role="heading"
            variant={isTab ? 'title' : 'heading'}
            numberOfLines={1}
            maxFontSizeMultiplier={MAX_TITLE_SCALE}
          >
            {title}
          </Text>
        ) : null}
      </View>
      {actions}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 56,
    paddingHorizontal: spacing.sm,
  },
  title: { flex: 1, paddingHorizontal: spacing.xs },
  tabTitle: { paddingHorizontal: spacing.md },
});
