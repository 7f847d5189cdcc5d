import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import {
  trustedContactCollection,
  type TrustedContact,
} from '../../../features/estate/collections';
import { contactFormSchema } from '../../../features/estate/forms';
import { OWN_PROFILE_ID } from '../../../features/profiles/localProfile';
import { useProfile } from '../../../features/profiles/useProfiles';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase, useRecord, useRecords } from '../../../storage/hooks';
import { createRecordId } from '../../../storage/recordId';
import { useDraftForm } from '../../../storage/useDraftForm';
import { ErrorBanner } from '../../shared/errorViews';
import { DraftNotice } from '../DraftNotice';

export function TrustedContactFormScreen({ navigation, route }: ScreenProps<'TrustedContactForm'>) {
  const { t } = useTranslation(['tools', 'common']);
  const database = useDatabase();
  const toast = useToast();
  const contact = useRecord(trustedContactCollection, route.params?.contactId);
  const [contactId] = useState(() => contact?.id ?? createRecordId());
  const [earlierContact] = useRecords(trustedContactCollection);
  const ownProfile = useProfile(OWN_PROFILE_ID);
  const ownerName = earlierContact?.ownerName ?? ownProfile?.displayName ?? '';
  const { form, isDraftRestored, draftError, deleteDraft, discardDraft } = useDraftForm({
    draftId: `trustedContact:${route.params?.contactId ?? 'new'}`,
    defaultValues: contact ?? { name: '', relationship: '', ownerName, message: '' },
    resolver: zodResolver(contactFormSchema),
  });
  const { control } = form;

  const saving = useMutation({
    async mutationFn(values: Omit<TrustedContact, 'id'>) {
      await database.put(trustedContactCollection, { ...values, id: contactId });
      await deleteDraft();
    },
    onSuccess() {
      toast.show(t('estate.contact.saved'));
      navigation.goBack();
    },
  });

  return (
    <Screen
      title={t(route.params ? 'estate.contact.editTitle' : 'estate.addContact')}
      footer={
        <>
          <ErrorBanner error={saving.error ?? draftError} />
          <Button
            label={t('common:save')}
            isLoading={saving.isPending}
            onPress={form.handleSubmit((values) => saving.mutate(values))}
          />
        </>
      }
    >
      {isDraftRestored && <DraftNotice onDiscard={discardDraft} />}
      <FormTextField
        control={control}
        name="name"
        label={t('estate.contact.name')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        control={control}
        name="relationship"
        label={t('estate.contact.relationship')}
        placeholder={t('estate.contact.relationshipPlaceholder')}
      />
      <FormTextField
        control={control}
        name="ownerName"
        label={t('estate.contact.ownerName')}
        hint={t('estate.contact.ownerNameHint')}
        autoCapitalize="words"
        autoComplete="name"
      />
      <FormTextField
        multiline
        control={control}
        name="message"
        label={t('estate.contact.message')}
      />
    </Screen>
  );
}
