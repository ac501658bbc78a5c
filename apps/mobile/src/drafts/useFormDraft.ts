import { useEffect } from 'react';
import type { FieldValues, UseFormReturn } from 'react-hook-form';
import { useStoredDraft } from './useStoredDraft';

function pickChangedValues(
  values: FieldValues,
  defaultValues: FieldValues = {},
): FieldValues | null {
  const entries = Object.entries(values).filter(
    ([name, value]) => value !== defaultValues[name],
  );
  return entries.length > 0 ? Object.fromEntries(entries) : null;
}

/**
 * Stores the changed fields of `form` as the user types, and restores them when
 * the form next opens: the system can end the app, and a 401 closes the screen.
 */
export function useFormDraft<Values extends FieldValues, Output>(
  { getValues, reset, subscribe }: UseFormReturn<Values, unknown, Output>,
  name: string,
) {
  const { initialDraft, writeDraft } = useStoredDraft<FieldValues>(name);

  useEffect(() => {
    if (!initialDraft) return;
    reset({ ...getValues(), ...initialDraft }, { keepDefaultValues: true });
  }, [initialDraft, getValues, reset]);

  useEffect(
    () =>
      subscribe({
        formState: { values: true },
        callback({ type, values, defaultValues }) {
          if (type === 'change')
            writeDraft(pickChangedValues(values, defaultValues));
        },
      }),
    [subscribe, writeDraft],
  );

  return {
    isRestored: Boolean(initialDraft),
    deleteDraft: () => writeDraft(null),
  };
}
