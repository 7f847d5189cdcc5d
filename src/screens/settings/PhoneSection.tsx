import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ChoiceSheet } from '../../components/ChoiceField';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { REGIONS } from '../../content/scamHelp/regions';
import { useSaveRegion } from '../../features/account/useAccountActions';
import {
  APPEARANCES,
  usePreferences,
  useUpdatePreferences,
} from '../../features/preferences/preferences';
import { useServices } from '../../platform/ServicesContext';
import { useNotificationPermission } from '../../platform/useNotificationPermission';
import { useShowError } from '../shared/errorViews';

export function PhoneSection() {
  const { t } = useTranslation('settings');
  const showError = useShowError();
  const { region, appearance } = usePreferences();
  const saveRegion = useSaveRegion();
  const updatePreferences = useUpdatePreferences();
  const [openSheet, setOpenSheet] = useState<'region' | 'appearance' | null>(null);

  return (
    <Section title={t('phone.title')}>
      <RowGroup>
        <Row
          icon="location-outline"
          title={t('region.title')}
          subtitle={t(`region.${region ?? 'unset'}`)}
          arrow="chevron"
          onPress={() => setOpenSheet('region')}
        />
        <NotificationsRow />
        <Row
          icon="contrast-outline"
          title={t('appearance.title')}
          subtitle={t(`appearance.${appearance}`)}
          arrow="chevron"
          onPress={() => setOpenSheet('appearance')}
        />
      </RowGroup>
      <ChoiceSheet
        label={t('region.title')}
        options={REGIONS.map((value) => ({ value, label: t(`region.${value}`) }))}
        value={region}
        onChange={(value) => saveRegion(value).catch(showError)}
        isOpen={openSheet === 'region'}
        onClose={() => setOpenSheet(null)}
      />
      <ChoiceSheet
        label={t('appearance.title')}
        options={APPEARANCES.map((value) => ({ value, label: t(`appearance.${value}`) }))}
        value={appearance}
        onChange={(value) => updatePreferences({ appearance: value }).catch(showError)}
        isOpen={openSheet === 'appearance'}
        onClose={() => setOpenSheet(null)}
      />
    </Section>
  );
}

function NotificationsRow() {
  const { t } = useTranslation('settings');
  const { links } = useServices();
  const showError = useShowError();
  const { permission, requestPermission } = useNotificationPermission();
  const canAsk = permission === 'undetermined';
  return (
    <Row
      icon="notifications-outline"
      title={t('notifications.title')}
      subtitle={permission && t(`notifications.${permission}`)}
      arrow={canAsk ? 'chevron' : 'external'}
      onPress={() => (canAsk ? requestPermission() : links.openSettings()).catch(showError)}
    />
  );
}
