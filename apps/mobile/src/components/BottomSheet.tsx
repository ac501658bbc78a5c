import { useRef, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import {
  MIN_TOUCH_TARGET,
  radii,
  spacing,
  useStyles,
  type Palette,
} from '../theme';
import ModalFrame from './ModalFrame';
import Text from './Text';
import Touchable from './Touchable';
import type { ModalController } from './useModal';

// A press that drags the handle down stays a press, so that a swipe closes the sheet too.
const HANDLE_RETENTION_OFFSET = { top: 0, left: 0, right: 0, bottom: 1000 };

interface Props {
  modal: ModalController;
  title: string;
  /** Mounted only while the sheet is open, so its state starts fresh each time. */
  children: ReactNode;
  headerAction?: ReactNode;
  /** Stays below the scrolling content and above the keyboard. */
  footer?: ReactNode;
  /** False for `ListRow`s, which have their own padding. */
  isPadded?: boolean;
  onRequestClose?: () => void;
}

export default function BottomSheet({
  modal,
  title,
  children,
  headerAction,
  footer,
  isPadded = true,
  onRequestClose = modal.close,
}: Props) {
  const styles = useStyles(createStyles);
  const insets = useSafeAreaInsets();
  const scrollRef = useRef<ScrollView>(null);

  return (
    <ModalFrame modal={modal} position="bottom" onRequestClose={onRequestClose}>
      <View style={[styles.sheet, { paddingBottom: insets.bottom }]}>
        <Touchable
          aria-label="Close"
          hitSlop={{ bottom: spacing.xl }}
          pressRetentionOffset={HANDLE_RETENTION_OFFSET}
          onPress={() => onRequestClose()}
          style={styles.handleArea}
        >
          <View style={styles.handle} />
        </Touchable>
        <View style={styles.header}>
          <Text
            role="heading"
            variant="heading"
            numberOfLines={2}
            style={styles.title}
          >
            {title}
          </Text>
          {headerAction}
        </View>
        <ScrollView
          ref={scrollRef}
          // A list that is cut off between two rows looks complete.
          onContentSizeChange={() => scrollRef.current?.flashScrollIndicators()}
          persistentScrollbar
          keyboardShouldPersistTaps="handled"
          alwaysBounceVertical={false}
          contentContainerStyle={
            isPadded ? styles.paddedContent : styles.rowContent
          }
        >
          {children}
        </ScrollView>
        {footer ? <View style={styles.paddedContent}>{footer}</View> : null}
      </View>
    </ModalFrame>
  );
}

const createStyles = (colors: Palette) =>
  StyleSheet.create({
    sheet: {
      flexShrink: 1,
      borderTopLeftRadius: radii.sheet,
      borderTopRightRadius: radii.sheet,
      backgroundColor: colors.surface,
    },
    handleArea: {
      alignItems: 'center',
      justifyContent: 'center',
      height: spacing.xl,
    },
    handle: {
      width: spacing.xxl,
      height: spacing.xs,
      borderRadius: radii.full,
      backgroundColor: colors.outline,
    },
    // With large text, the action wraps below the title.
    header: {
      flexDirection: 'row',
      flexWrap: 'wrap',
      alignContent: 'center',
      alignItems: 'center',
      gap: spacing.sm,
      minHeight: MIN_TOUCH_TARGET,
      paddingHorizontal: spacing.lg,
      pointerEvents: 'box-none',
    },
    title: {
      flex: 1,
      minWidth: '45%',
      paddingHorizontal: spacing.xs,
      paddingVertical: spacing.sm,
      pointerEvents: 'none',
    },
    paddedContent: {
      gap: spacing.md,
      paddingTop: spacing.sm,
      paddingHorizontal: spacing.lg,
      paddingBottom: spacing.lg,
    },
    rowContent: { paddingHorizontal: spacing.xs, paddingBottom: spacing.lg },
  });
