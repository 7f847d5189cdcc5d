import { useEffect, useState } from 'react';
import { useForm, type DefaultValues, type FieldValues, type Resolver } from 'react-hook-form';
import * as z from 'zod/mini';
import { defineCollection } from './collection';
import { useDatabase } from './hooks';

export const draftCollection = defineCollection({
  name: 'drafts',
  version: 1,
  schema: z.object({ id: z.string(), values: z.record(z.string(), z.unknown()) }),
  isDeviceOnly: true,
});

interface DraftFormOptions<Input extends FieldValues, Output> {
  /** Identifies the form and the record that it edits, such as `case:new`. */
  draftId: string;
  /** JSON values only. Drafts are stored unencrypted, so never use this form for a secret. */
  defaultValues: DefaultValues<Input>;
  resolver: Resolver<Input, unknown, Output>;
}

/**
 * A react-hook-form form whose values survive leaving the screen and the app being killed.
 * Call `deleteDraft` after a successful save.
 */
export function useDraftForm<Input extends FieldValues, Output = Input>({
  draftId,
  defaultValues,
  resolver,
}: DraftFormOptions<Input, Output>) {
  const database = useDatabase();
  const [draft, setDraft] = useState(() => database.get(draftCollection, draftId));
  const [draftError, setDraftError] = useState<unknown>(null);
  const form = useForm<Input, unknown, Output>({
    defaultValues: { ...defaultValues, ...draft?.values },
    resolver,
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          database
            .put(draftCollection, { id: draftId, values: { ...values } })
            .then(() => setDraftError(null), setDraftError);
        },
      }),
    [database, draftId, form],
  );

  function deleteDraft(): Promise<void> {
    return database.delete(draftCollection, draftId);
  }

  /** Returns the form to `defaultValues`. */
  function discardDraft(): Promise<void> {
    form.reset(defaultValues);
    setDraft(undefined);
    return deleteDraft();
  }

  return { form, isDraftRestored: draft !== undefined, draftError, deleteDraft, discardDraft };
}
