import { zodResolver } from '@hookform/resolvers/zod';
import { useEffect, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useServices } from '../../platform/ServicesContext';
import { useRecord } from '../../storage/hooks';
import { createRecordId } from '../../storage/recordId';
import { vaultItemCollection } from './collections';
import {
  applyFormValues,
  createEmptyItem,
  getFormValues,
  itemFormSchema,
  type ItemFormValues,
} from './itemForm';
import type { UnlockedVault } from './UnlockedVault';

/**
 * The form for `itemId`, or for a new item. It avoids useDraftForm and useMutation, which would
 * keep plaintext in storage and in the mutation cache after the vault locks.
 */
export function useItemForm(vault: UnlockedVault, itemId: string | undefined) {
  const { clock } = useServices();
  const sealedItem = useRecord(vaultItemCollection, itemId);
  const [item] = useState(
    () =>
      (sealedItem && vault.openItem(sealedItem)) ??
      createEmptyItem(createRecordId(), clock.getNow()),
  );
  const [draft, setDraft] = useState(() => vault.readDraft(itemId));
  const [writeError, setWriteError] = useState<unknown>(null);
  const form = useForm({
    defaultValues: draft ?? getFormValues(item),
    resolver: zodResolver(itemFormSchema),
  });

  useEffect(
    () =>
      form.subscribe({
        formState: { values: true },
        callback: ({ values }) => {
          vault.writeDraft(values, itemId).then(() => setWriteError(null), setWriteError);
        },
      }),
    [form, vault, itemId],
  );

  function discardDraft(): Promise<void> {
    form.reset(getFormValues(item));
    setDraft(null);
    return vault.deleteDraft(itemId);
  }

  function saveItem(values: ItemFormValues): Promise<void> {
    return vault.saveItem(applyFormValues(item, values));
  }

  return {
    form,
    isDraftRestored: draft !== null,
    discardDraft,
    saveItem,
    writeError,
    setWriteError,
  };
}
