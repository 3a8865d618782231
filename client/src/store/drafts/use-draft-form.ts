import { useEffect } from 'react';
import { useForm, type DefaultValues, type FieldValues, type UseFormReturn } from 'react-hook-form';
import { useAppSelector, useAppStore } from '../hooks';
import { draftDropped, draftSaved } from './slice';

export interface DraftForm<Values extends FieldValues> {
  form: UseFormReturn<Values>;
  /** Whether it holds changes that have not been saved. */
  isDraft: boolean;
  /** Forgets the draft once it has been saved. */
  drop: () => void;
  /** Goes back to the saved values. */
  discard: () => void;
}

/** A form whose unsaved changes survive leaving the screen and a restart. */
export function useDraftForm<Values extends FieldValues>(
  key: string,
  saved: Values,
): DraftForm<Values> {
  const { dispatch, getState } = useAppStore();
  // The draft itself is not watched, or each letter typed would draw the whole screen again.
  const isDraft = useAppSelector(({ drafts }) => key in drafts.byKey);
  // Kept as text, because the store freezes objects and the form changes its own in place.
  const savedText = JSON.stringify(saved);
  const form = useForm<Values>({
    defaultValues: JSON.parse(
      String(getState().drafts.byKey[key] ?? savedText),
    ) as DefaultValues<Values>,
    // An untouched form follows the record, which may first have been drawn from the cache.
    values: isDraft ? undefined : saved,
  });

  useEffect(() => {
    const changes = form.watch((values, { name }) => {
      const value = JSON.stringify(values);
      if (value === savedText) dispatch(draftDropped(key));
      else if (name) dispatch(draftSaved({ key, value }));
    });
    return changes.unsubscribe;
  }, [form, savedText, key, dispatch]);

  const drop = (): void => void dispatch(draftDropped(key));

  function discard(): void {
    form.reset(saved);
    drop();
  }

  return { form, isDraft, drop, discard };
}
