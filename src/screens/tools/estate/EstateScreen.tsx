import { useTranslation } from 'react-i18next';
import { Avatar } from '../../../components/Avatar';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { NOT_A_WILL, SERVICE_KIND_NAMES } from '../../../content/tools/estate';
import {
  estateEntryCollection,
  trustedContactCollection,
  type EstateEntry,
} from '../../../features/estate/collections';
import {
  getContactEntries,
  groupEntriesByKind,
  sortContacts,
} from '../../../features/estate/estateList';
import type { ScreenProps } from '../../../routes/navigators';
import { useRecords } from '../../../storage/hooks';
import { SERVICE_KIND_ICONS } from './serviceKindIcons';

export function EstateScreen({ navigation }: ScreenProps<'Estate'>) {
  const { t } = useTranslation('tools', { keyPrefix: 'estate' });
  const entries = useRecords(estateEntryCollection);
  const contacts = sortContacts(useRecords(trustedContactCollection));

  function describeRecipients({ contactIds }: EstateEntry): string {
    const names = contacts.filter(({ id }) => contactIds.includes(id)).map(({ name }) => name);
    return names.length > 0 ? t('sharedWith', { names: names.join(', ') }) : t('notShared');
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          icon="add"
          label={t('entry.add')}
          onPress={() => navigation.navigate('EstateEntryForm')}
        />
      }
    >
      <Banner {...NOT_A_WILL} />
      {entries.length === 0 && (
        <EmptyState icon="albums-outline" title={t('emptyTitle')} message={t('emptyMessage')} />
      )}
      <Section title={t('contacts')}>
        <RowGroup>
          {contacts.map(({ id, name, relationship }) => (
            <Row
              key={id}
              leading={<Avatar name={name} />}
              title={name}
              subtitle={[
                relationship,
                t('accountCount', { count: getContactEntries(entries, id).length }),
              ]
                .filter(Boolean)
                .join(' · ')}
              arrow="chevron"
              onPress={() => navigation.navigate('TrustedContact', { contactId: id })}
            />
          ))}
          <Row
            icon="person-add-outline"
            title={t('addContact')}
            subtitle={contacts.length === 0 ? t('addContactDetail') : undefined}
            arrow="chevron"
            onPress={() => navigation.navigate('TrustedContactForm')}
          />
        </RowGroup>
      </Section>
      {groupEntriesByKind(entries).map((group) => (
        <Section key={group.kind} title={SERVICE_KIND_NAMES[group.kind]}>
          <RowGroup>
            {group.entries.map((entry) => (
              <Row
                key={entry.id}
                icon={SERVICE_KIND_ICONS[entry.kind]}
                title={entry.service}
                subtitle={describeRecipients(entry)}
                arrow="chevron"
                onPress={() => navigation.navigate('EstateEntryForm', { entryId: entry.id })}
              />
            ))}
          </RowGroup>
        </Section>
      ))}
      <Section title={t('providers')}>
        <RowGroup>
          <Row
            icon="heart-outline"
            title={t('guidesTitle')}
            subtitle={t('guidesDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('LegacyGuides')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
