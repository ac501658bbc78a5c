import { NavigationContext } from '@react-navigation/native';
import { use, useEffect, type ReactNode } from 'react';
import { KeyboardAvoidingView, Platform, StyleSheet } from 'react-native';
import Modal from 'react-native-modal';
import {
  useSafeAreaFrame,
  useSafeAreaInsets,
} from 'react-native-safe-area-context';
import { opacities, spacing, useColors } from '../theme';
import type { ModalController } from './useModal';

const ANIMATION_DURATION_MS = 220;

const ANIMATIONS = {
  bottom: { animationIn: 'slideInUp', animationOut: 'slideOutDown' },
  center: { animationIn: 'fadeIn', animationOut: 'fadeOut' },
} as const;

// On iOS, onModalHide fires before the view controller is dismissed. Android has no onDismiss.
const DISMISSED_EVENT = Platform.OS === 'ios' ? 'onDismiss' : 'onModalHide';

interface Props {
  modal: ModalController;
  position: keyof typeof ANIMATIONS;
  /** Called for the backdrop, Android's back button and VoiceOver's escape gesture. */
  onRequestClose: () => void;
  children: ReactNode;
}

export default function ModalFrame({
  modal,
  position,
  onRequestClose,
  children,
}: Props) {
  const colors = useColors();
  const frame = useSafeAreaFrame();
  const insets = useSafeAreaInsets();
  const screenNavigation = use(NavigationContext);

  // A native modal would stay above the screen that a link or a notification opens.
  useEffect(
    () => screenNavigation?.addListener('blur', modal.close),
    [screenNavigation, modal.close],
  );

  return (
    <Modal
      isVisible={modal.isVisible}
      onBackdropPress={onRequestClose}
      onBackButtonPress={onRequestClose}
      {...{ [DISMISSED_EVENT]: modal.handleDismissed }}
      {...ANIMATIONS[position]}
      animationInTiming={ANIMATION_DURATION_MS}
      animationOutTiming={ANIMATION_DURATION_MS}
      backdropTransitionInTiming={ANIMATION_DURATION_MS}
      backdropTransitionOutTiming={ANIMATION_DURATION_MS}
      backdropColor={colors.scrim}
      backdropOpacity={opacities.scrim}
      useNativeDriverForBackdrop
      deviceWidth={frame.width}
      deviceHeight={frame.height}
      statusBarTranslucent
      style={styles.modal}
    >
      <KeyboardAvoidingView
        behavior="padding"
        onAccessibilityEscape={onRequestClose}
        style={[
          styles.container,
          styles[position],
          { paddingTop: insets.top + spacing.lg },
          position === 'center' && { marginBottom: insets.bottom },
        ]}
      >
        {children}
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  modal: { margin: 0 },
  container: { flex: 1, pointerEvents: 'box-none' },
  bottom: { justifyContent: 'flex-end' },
  center: { justifyContent: 'center' },
});
