import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useController, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Chip } from '../../../components/Chips';
import { useDialog } from '../../../components/DialogProvider';
import { Field } from '../../../components/Field';
import { FormChoiceField, FormTextField } from '../../../components/FormFields';
import { Stack } from '../../../components/Stack';
import { TextLink } from '../../../components/TextLink';
import { useToast } from '../../../components/ToastProvider';
import {
  SERVICE_KIND_NAMES,
  SERVICE_KINDS,
  WISH_NAMES,
  WISHES,
} from '../../../content/tools/estate';
import {
  estateEntryCollection,
  trustedContactCollection,
} from '../../../features/estate/collections';
import { sortContacts, toggleContactId } from '../../../features/estate/estateList';
import {
  entryFormSchema,
  NEW_ENTRY_VALUES,
  type EntryFormValues,
} from '../../../features/estate/forms';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase, useRecord, useRecords } from '../../../storage/hooks';
import { createRecordId } from '../../../storage/recordId';
import { useDraftForm } from '../../../storage/useDraftForm';
import { DraftFormScreen } from '../../shared/DraftFormScreen';
import { useShowError } from '../../shared/errorViews';
import { SERVICE_KIND_ICONS } from './serviceKindIcons';

const KIND_OPTIONS = SERVICE_KINDS.map((kind) => ({
  value: kind,
  label: SERVICE_KIND_NAMES[kind],
  icon: SERVICE_KIND_ICONS[kind],
}));

const WISH_OPTIONS = WISHES.map((wish) => ({ value: wish, label: WISH_NAMES[wish] }));

export function EstateEntryFormScreen({ navigation, route }: ScreenProps<'EstateEntryForm'>) {
  const { t } = useTranslation('tools');
  const database = useDatabase();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const { entryId: editedEntryId, contactId } = route.params ?? {};
  const entry = useRecord(estateEntryCollection, editedEntryId);
  const [entryId] = useState(() => entry?.id ?? createRecordId());
  const draft = useDraftForm<EntryFormValues>({
    draftId: `estateEntry:${editedEntryId ?? 'new'}`,
    defaultValues: entry ?? { ...NEW_ENTRY_VALUES, contactIds: contactId ? [contactId] : [] },
    resolver: zodResolver(entryFormSchema),
  });
  const { control } = draft.form;

  async function saveEntry(values: EntryFormValues): Promise<void> {
    await database.put(estateEntryCollection, { ...values, id: entryId });
    toast.show(t('estate.entry.saved'));
  }

  async function confirmDeletion(service: string): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('estate.entry.confirmTitle', { service }),
      message: t('estate.entry.confirmMessage'),
      confirmLabel: t('estate.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.delete(estateEntryCollection, entryId);
      await draft.deleteDraft();
      navigation.goBack();
    }
  }

  return (
    <DraftFormScreen
      title={t(editedEntryId ? 'estate.entry.editTitle' : 'estate.entry.add')}
      draft={draft}
      onSave={saveEntry}
    >
      <FormTextField
        control={control}
        name="service"
        label={t('estate.entry.service')}
        placeholder={t('estate.entry.servicePlaceholder')}
        autoCapitalize="words"
      />
      <FormChoiceField
        control={control}
        name="kind"
        label={t('estate.entry.kind')}
        options={KIND_OPTIONS}
      />
      <FormTextField
        control={control}
        name="username"
        label={t('estate.entry.username')}
        autoCapitalize="none"
        autoCorrect={false}
      />
      <FormChoiceField
        control={control}
        name="wish"
        label={t('estate.entry.wish')}
        options={WISH_OPTIONS}
      />
      <ContactChoices control={control} />
      <FormTextField
        multiline
        control={control}
        name="notes"
        label={t('estate.entry.notes')}
        hint={t('estate.entry.notesHint')}
      />
      {entry && (
        <Button
          variant="dangerText"
          label={t('estate.entry.delete')}
          onPress={() => confirmDeletion(entry.service).catch(showError)}
        />
      )}
    </DraftFormScreen>
  );
}

function ContactChoices({ control }: { control: Control<EntryFormValues> }) {
  const { value, onChange } = useController({ control, name: 'contactIds' }).field;
  const { t } = useTranslation('tools', { keyPrefix: 'estate' });
  const navigation = useNavigation();
  const contacts = sortContacts(useRecords(trustedContactCollection));
  return (
    <Field label={t('entry.contacts')}>
      <Stack direction="row" gap="sm" wrap>
        {contacts.map(({ id, name }) => (
          <Chip
            key={id}
            label={name}
            isSelected={value.includes(id)}
            onPress={() => onChange(toggleContactId(value, id))}
          />
        ))}
        <TextLink
          label={t('addContact')}
          arrow="chevron"
          onPress={() => navigation.navigate('TrustedContactForm')}
        />
      </Stack>
    </Field>
  );
}
