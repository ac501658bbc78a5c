import { toRequestError } from '../api/requestError';
import { useAppDispatch } from '../store/hooks';
import { showSnackbar } from '../store/snackbar';

/** Returns a function that shows a mutation's error, or else `successMessage`, in a snackbar. */
export function useReportOutcome() {
  const dispatch = useAppDispatch();

  return (mutation: Promise<{ error?: unknown }>, successMessage: string) => {
    void mutation.then(({ error }) => {
      const text = error ? toRequestError(error).message : successMessage;
      dispatch(showSnackbar({ text }));
    });
  };
}
