import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormTextField } from '../../../components/FormFields';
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
import { DraftFormScreen } from '../../shared/DraftFormScreen';

export function TrustedContactFormScreen({ route }: ScreenProps<'TrustedContactForm'>) {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const toast = useToast();
  const contact = useRecord(trustedContactCollection, route.params?.contactId);
  const [contactId] = useState(() => contact?.id ?? createRecordId());
  const [earlierContact] = useRecords(trustedContactCollection);
  const ownProfile = useProfile(OWN_PROFILE_ID);
  const ownerName = earlierContact?.ownerName ?? ownProfile?.displayName ?? '';
  const draft = useDraftForm({
    draftId: `trustedContact:${route.params?.contactId ?? 'new'}`,
    defaultValues: contact ?? { name: '', relationship: '', ownerName, message: '' },
    resolver: zodResolver(contactFormSchema),
  });
  const { control } = draft.form;

  async function saveContact(values: Omit<TrustedContact, 'id'>): Promise<void> {
    await database.put(trustedContactCollection, { ...values, id: contactId });
    toast.show(t('estate.contact.saved'));
  }

  return (
    <DraftFormScreen
      title={t(route.params ? 'estate.contact.editTitle' : 'estate.addContact')}
      draft={draft}
      onSave={saveContact}
    >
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
    </DraftFormScreen>
  );
}
