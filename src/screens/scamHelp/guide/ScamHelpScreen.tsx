import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { HeroCard } from '../../../components/HeroCard';
import { HotlineRow } from '../../../components/HotlineRow';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { CONTACTS, SUPPORT_CONTACT_IDS } from '../../../content/scamHelp/contacts';
import { usePreferences } from '../../../features/preferences/preferences';
import { listContacts } from '../../../features/scamHelp/guide';
import { useCaseFiles, useIncident } from '../../../features/scamHelp/hooks';
import { useLinks } from '../../shared/useLinks';
import { ContactRows } from '../shared/ContactRows';
import { Disclaimer } from '../shared/Disclaimer';
import { CasesSection } from './CasesSection';
import { StepsSection } from './StepsSection';

export function ScamHelpScreen() {
  const { t } = useTranslation(['scamHelp', 'common']);
  const { callNumber } = useLinks();
  const files = useCaseFiles();
  const incident = useIncident();
  const defaultRegion = usePreferences().region;
  const region = incident.region ?? defaultRegion;
  const bankNumber = CONTACTS.bank.address;
  const emergencyNumber = CONTACTS.emergency.address;

  return (
    <Screen title={t('guide.title')}>
      <HeroCard tone="danger">
        <Stack gap="xs">
          <Text variant="label" color="textSecondary">
            {t('guide.heroEyebrow')}
          </Text>
          <Text role="heading" variant="headline">
            {t('guide.heroTitle', { phoneNumber: bankNumber })}
          </Text>
          <Text color="textSecondary">{t('guide.heroMessage')}</Text>
        </Stack>
        <Button
          label={t('common:call', { phoneNumber: bankNumber })}
          icon="call"
          onPress={() => callNumber(bankNumber)}
        />
      </HeroCard>
      <RowGroup>
        <HotlineRow
          title={t('guide.danger')}
          phoneNumber={emergencyNumber}
          onCall={() => callNumber(emergencyNumber)}
        />
      </RowGroup>
      {files.length > 0 && <CasesSection files={files} />}
      <StepsSection
        incident={incident}
        region={region}
        caseId={files.find(({ scamCase }) => scamCase.incidentId === incident.id)?.scamCase.id}
      />
      <Section title={t('guide.support')}>
        <ContactRows contacts={listContacts(SUPPORT_CONTACT_IDS, region)} />
      </Section>
      <Disclaimer />
    </Screen>
  );
}
