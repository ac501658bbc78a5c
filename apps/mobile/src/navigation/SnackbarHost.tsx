import { useEffect } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FAB_CLEARANCE } from '../components/Fab';
import Snackbar from '../components/Snackbar';
import { TAB_BAR_HEIGHT } from '../components/TabBar';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissSnackbar, selectSnackbar } from '../store/snackbar';
import { spacing } from '../theme';

const DURATION_MS = 6_000;

/** Moving the focus to the action takes longer than tapping it. */
const SCREEN_READER_DURATION_MS = 20_000;

/** Raises the message above a route's tab bar and bottom buttons. */
const CLEARANCE_BY_ROUTE: Record<string, number> = {
  Welcome: spacing.sm,
  Tabs: TAB_BAR_HEIGHT + FAB_CLEARANCE,
  Category: FAB_CLEARANCE,
  Upgrade: FAB_CLEARANCE + spacing.lg,
  Space: FAB_CLEARANCE,
  SharedItem: FAB_CLEARANCE,
  Import: FAB_CLEARANCE,
  Export: FAB_CLEARANCE,
  AddLink: FAB_CLEARANCE,
  AddNote: FAB_CLEARANCE,
  Camera: FAB_CLEARANCE + spacing.xxl,
};

interface Props {
  /** The top route of the root stack. */
  routeName?: string;
}

function useAutoDismiss(messageId: string | undefined): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!messageId) return;
    const dismissMessage = () => dispatch(dismissSnackbar(messageId));
    const timers = [
      setTimeout(() => {
        void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
          if (!isEnabled) dismissMessage();
        });
      }, DURATION_MS),
      setTimeout(dismissMessage, SCREEN_READER_DURATION_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [dispatch, messageId]);
}

export default function SnackbarHost({ routeName = '' }: Props) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = useAppSelector(selectSnackbar);
  useAutoDismiss(message?.id);

  if (!message) return null;

  const { id, text, action } = message;
  const marginBottom =
    insets.bottom + (CLEARANCE_BY_ROUTE[routeName] ?? spacing.lg);
  const buttonAction = action && {
    label: action.label,
    onPress: () => {
      dispatch(action.dispatches);
      dispatch(dismissSnackbar(id));
    },
  };

  return (
    <KeyboardAvoidingView behavior="padding" style={styles.overlay}>
      <View style={{ marginBottom }}>
        <Snackbar key={id} message={text} action={buttonAction} />
      </View>
    </KeyboardAvoidingView>
  );
}

const styles = StyleSheet.create({
  overlay: {
    position: 'absolute',
    inset: 0,
    justifyContent: 'flex-end',
    paddingHorizontal: spacing.lg,
    pointerEvents: 'box-none',
  },
});
