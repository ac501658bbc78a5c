import { useReducer, type ReactNode } from 'react';
import { SnackbarClearanceContext } from '../components/useSnackbarClearance';
import SnackbarHost from './SnackbarHost';

/** Shows the snackbar over `children`, above the controls that call `useSnackbarClearance`. */
export default function SnackbarProvider({
  children,
}: {
  children: ReactNode;
}) {
  const [clearance, addClearance] = useReducer(
    (total: number, offset: number) => total + offset,
    0,
  );

  return (
    <SnackbarClearanceContext value={addClearance}>
      {children}
      <SnackbarHost clearance={clearance} />
    </SnackbarClearanceContext>
  );
}
