import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { HeroCard } from '../../../components/HeroCard';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { SwitchRow } from '../../../components/SwitchRow';
import { Text } from '../../../components/Text';
import {
  estateEntryCollection,
  trustedContactCollection,
  type EstateEntry,
  type TrustedContact,
} from '../../../features/estate/collections';
import { buildEstateDocument } from '../../../features/estate/estateDocument';
import {
  getContactEntries,
  groupEntriesByKind,
  toggleContactId,
} from '../../../features/estate/estateList';
import { useServices } from '../../../platform/ServicesContext';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase, useRecord, useRecords } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { HeroHeading } from '../HeroHeading';
import { SERVICE_KIND_ICONS } from './serviceKindIcons';

export function TrustedContactScreen({ navigation, route }: ScreenProps<'TrustedContact'>) {
  const { t } = useTranslation(['tools', 'common']);
  const { contactId } = route.params;
  const { clock, documents } = useServices();
  const database = useDatabase();
  const dialog = useDialog();
  const showError = useShowError();
  const contact = useRecord(trustedContactCollection, contactId);
  const entries = useRecords(estateEntryCollection);
  const sharedCount = getContactEntries(entries, contactId).length;
  const sharing = useMutation({
    mutationFn: (recipient: TrustedContact) =>
      documents.sharePdf(buildEstateDocument(recipient, entries, clock.getNow())),
    onError: showError,
  });

  // A deleted contact has no record while its screen slides away.
  if (contact === undefined) {
    return null;
  }

  function toggleEntry(entry: EstateEntry): Promise<void> {
    return database.update(estateEntryCollection, entry.id, (current = entry) => ({
      ...current,
      contactIds: toggleContactId(current.contactIds, contactId),
    }));
  }

  async function confirmDeletion(name: string): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('estate.contact.confirmTitle', { name }),
      message: t('estate.contact.confirmMessage'),
      confirmLabel: t('estate.remove'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.delete(trustedContactCollection, contactId);
      navigation.goBack();
    }
  }

  return (
    <Screen
      title={t('estate.contact.title')}
      action={
        <IconButton
          icon="create-outline"
          label={t('common:edit')}
          onPress={() => navigation.navigate('TrustedContactForm', { contactId })}
        />
      }
      footer={
        <Button
          icon="share-outline"
          label={t('estate.contact.sharePdf')}
          disabled={sharedCount === 0}
          isLoading={sharing.isPending}
          onPress={() => sharing.mutate(contact)}
        />
      }
    >
      <HeroCard>
        <HeroHeading icon="person" title={contact.name} message={contact.relationship} />
        {contact.message !== '' && <Text>{contact.message}</Text>}
      </HeroCard>
      <Section title={t('estate.contact.accounts')}>
        {sharedCount === 0 && (
          <Text color="textSecondary">{t('estate.contact.chooseAccounts')}</Text>
        )}
        <RowGroup>
          {groupEntriesByKind(entries)
            .flatMap((group) => group.entries)
            .map((entry) => (
              <SwitchRow
                key={entry.id}
                icon={SERVICE_KIND_ICONS[entry.kind]}
                title={entry.service}
                subtitle={entry.username}
                value={entry.contactIds.includes(contactId)}
                onChange={() => toggleEntry(entry).catch(showError)}
              />
            ))}
          <Row
            icon="add"
            title={t('estate.entry.add')}
            arrow="chevron"
            onPress={() => navigation.navigate('EstateEntryForm', { contactId })}
          />
        </RowGroup>
      </Section>
      <Banner message={t('estate.contact.shareNote')} />
      <Button
        variant="dangerText"
        label={t('estate.contact.delete')}
        onPress={() => confirmDeletion(contact.name).catch(showError)}
      />
    </Screen>
  );
}
