import { useFocusEffect } from '@react-navigation/native';
import { createContext, use, useCallback } from 'react';

/** Moves the snackbar up by `offset`, or down if it is negative. */
export const SnackbarClearanceContext = createContext<
  ((offset: number) => void) | undefined
>(undefined);

/** Keeps the snackbar above a control of `height` at the bottom of the focused screen. */
export function useSnackbarClearance(height: number): void {
  const addClearance = use(SnackbarClearanceContext);

  useFocusEffect(
    useCallback(() => {
      addClearance?.(height);
      return () => addClearance?.(-height);
    }, [addClearance, height]),
  );
}
