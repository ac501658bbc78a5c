import { useEffect } from 'react';
import {
  AccessibilityInfo,
  KeyboardAvoidingView,
  StyleSheet,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Snackbar from '../components/Snackbar';
import { useAppDispatch, useAppSelector } from '../store/hooks';
import { dismissSnackbar, selectSnackbar } from '../store/snackbar';
import { spacing } from '../theme';

const DURATION_MS = 6_000;

/** Moving the focus to the action takes longer than tapping it. */
const SCREEN_READER_DURATION_MS = 20_000;

interface Props {
  /** The total height of the controls at the bottom of the focused screen. */
  clearance: number;
}

function useAutoDismiss(
  messageId: string | undefined,
  hasAction: boolean,
): void {
  const dispatch = useAppDispatch();

  useEffect(() => {
    if (!messageId) return;
    const dismissMessage = () => dispatch(dismissSnackbar(messageId));
    const timers = [
      setTimeout(() => {
        void AccessibilityInfo.isScreenReaderEnabled().then(isEnabled => {
          if (!isEnabled || !hasAction) dismissMessage();
        });
      }, DURATION_MS),
      setTimeout(dismissMessage, SCREEN_READER_DURATION_MS),
    ];
    return () => timers.forEach(timer => clearTimeout(timer));
  }, [dispatch, messageId, hasAction]);
}

export default function SnackbarHost({ clearance }: Props) {
  const dispatch = useAppDispatch();
  const insets = useSafeAreaInsets();
  const message = useAppSelector(selectSnackbar);
  useAutoDismiss(message?.id, message?.action !== undefined);

  if (!message) return null;

  const { id, text, action } = message;
  const marginBottom = insets.bottom + clearance + spacing.sm;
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
