import { useMemo, useRef, useState } from 'react';
import { Keyboard } from 'react-native';

export interface ModalController {
  isVisible: boolean;
  open: () => void;
  close: () => void;
  /**
   * Closes the modal and runs `action` once it has been dismissed, or at once if
   * it already has. iOS cannot present a modal, a picker or a share sheet earlier.
   */
  closeThen: (action: () => void) => void;
  /** Called by `ModalFrame`. */
  handleDismissed: () => void;
}

/** The controller's functions keep their identity across renders. */
export function useModal(): ModalController {
  const [isVisible, setIsVisible] = useState(false);
  const isPresentedRef = useRef(false);
  const pendingActionRef = useRef<() => void>(null);

  const commands = useMemo(
    () => ({
      open: () => {
        // KeyboardAvoidingView ignores a keyboard that was open before it mounted.
        if (!isPresentedRef.current) Keyboard.dismiss();
        isPresentedRef.current = true;
        setIsVisible(true);
      },
      close: () => setIsVisible(false),
      closeThen: (action: () => void) => {
        setIsVisible(false);
        if (isPresentedRef.current) pendingActionRef.current = action;
        else action();
      },
      handleDismissed: () => {
        const action = pendingActionRef.current;
        isPresentedRef.current = false;
        pendingActionRef.current = null;
        action?.();
      },
    }),
    [],
  );

  return useMemo(() => ({ isVisible, ...commands }), [isVisible, commands]);
}
