import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useFormState, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { useDraftForm } from '../../storage/useDraftForm';
import { DraftNotice } from './DraftNotice';
import { ErrorBanner } from './errorViews';

interface DraftFormScreenProps<Input extends FieldValues, Output> {
  title: string;
  draft: ReturnType<typeof useDraftForm<Input, Output>>;
  saveLabel?: string;
  onSave: (values: Output) => Promise<void>;
  /** Defaults to going back. */
  onSaved?: () => void;
  children: ReactNode;
}

/** A full-screen form. A failed save is shown above the button and leaves the values in place. */
export function DraftFormScreen<Input extends FieldValues, Output>({
  title,
  draft,
  saveLabel,
  onSave,
  onSaved,
  children,
}: DraftFormScreenProps<Input, Output>) {
  const { t } = useTranslation(['shared', 'common']);
  const navigation = useNavigation();
  const { errors } = useFormState({ control: draft.form.control });
  const saving = useMutation({
    async mutationFn(values: Output) {
      await onSave(values);
      await draft.deleteDraft();
    },
  });
  const submit = draft.form.handleSubmit((values) =>
    saving.mutate(values, { onSuccess: onSaved ?? (() => navigation.goBack()) }),
  );

  return (
    <Screen
      title={title}
      footer={
        <>
          <ErrorBanner error={saving.error ?? draft.draftError} />
          {Object.keys(errors).length > 0 && (
            <Text variant="label" color="danger" align="center">
              {t('form.invalid')}
            </Text>
          )}
          <Button
            label={saveLabel ?? t('common:save')}
            onPress={submit}
            isLoading={saving.isPending || saving.isSuccess}
          />
        </>
      }
    >
      {draft.isDraftRestored && <DraftNotice discardDraft={draft.discardDraft} />}
      <Stack gap="lg">{children}</Stack>
    </Screen>
  );
}
