import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useBackupStatus } from '../../features/backup/useBackupStatus';
import { estateEntryCollection } from '../../features/estate/collections';
import { vaultItemCollection } from '../../features/vault/collections';
import { formatTimestampDate } from '../../format/calendarDate';
import type { TabScreenProps } from '../../routes/navigators';
import { useEntries } from '../../storage/hooks';
import { HeroHeading } from './HeroHeading';

export function ToolsScreen({ navigation }: TabScreenProps<'Tools'>) {
  const { t } = useTranslation('tools');
  const vaultCount = useEntries(vaultItemCollection).size;
  const estateCount = useEntries(estateEntryCollection).size;
  const { lastBackupAt, pendingCount } = useBackupStatus();

  return (
    <Screen title={t('title')}>
      <HeroCard>
        <HeroHeading
          icon="lock-closed"
          title={t('home.vaultTitle')}
          message={
            vaultCount > 0 ? t('home.vaultCount', { count: vaultCount }) : t('home.vaultEmpty')
          }
        />
        <Button
          label={t('home.openVault')}
          trailingIcon="chevron-forward"
          onPress={() => navigation.navigate('Vault')}
        />
      </HeroCard>
      <Section title={t('home.protect')}>
        <RowGroup>
          <Row
            icon="key-outline"
            title={t('generator.title')}
            subtitle={t('home.generator')}
            arrow="chevron"
            onPress={() => navigation.navigate('PasswordGenerator')}
          />
          <Row
            icon="finger-print-outline"
            title={t('home.identityKit')}
            subtitle={t('home.identityKitDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('IdentityKit')}
          />
        </RowGroup>
      </Section>
      <Section title={t('home.planAhead')}>
        <RowGroup>
          <Row
            icon="albums-outline"
            title={t('estate.title')}
            subtitle={
              estateCount > 0 ? t('home.estateCount', { count: estateCount }) : t('home.estate')
            }
            arrow="chevron"
            onPress={() => navigation.navigate('Estate')}
          />
          <Row
            icon="cloud-upload-outline"
            title={t('backup.title')}
            subtitle={
              lastBackupAt
                ? t('backup.lastBackup', { date: formatTimestampDate(lastBackupAt) })
                : t('home.backup')
            }
            arrow="chevron"
            onPress={() => navigation.navigate('Backup')}
          >
            {pendingCount > 0 && <Pill tone="warning" label={t('backup.pending')} />}
          </Row>
        </RowGroup>
      </Section>
    </Screen>
  );
}
