import { useMemo, useRef, useState } from 'react';

export interface ModalController {
  isVisible: boolean;
  open: () => void;
  close: () => void;
  /**
   * Closes the modal and runs `action` once it has been dismissed. iOS cannot
   * present a modal, a picker or a share sheet before that.
   */
  closeThen: (action: () => void) => void;
  /** Called by `ModalFrame`. */
  handleDismissed: () => void;
}

/** The controller's functions keep their identity across renders. */
export function useModal(): ModalController {
  const [isVisible, setIsVisible] = useState(false);
  const pendingActionRef = useRef<() => void>(null);

  const commands = useMemo(
    () => ({
      open: () => setIsVisible(true),
      close: () => setIsVisible(false),
      closeThen: (action: () => void) => {
        pendingActionRef.current = action;
        setIsVisible(false);
      },
      handleDismissed: () => {
        const action = pendingActionRef.current;
        pendingActionRef.current = null;
        action?.();
      },
    }),
    [],
  );

  return useMemo(() => ({ isVisible, ...commands }), [isVisible, commands]);
}
