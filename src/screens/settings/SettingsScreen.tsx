import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useAccountEmail } from '../../features/account/useAccountEmail';
import { useAccount, useIsSignedIn } from '../../features/session/hooks';
import type { ScreenProps } from '../../routes/navigators';
import { PeopleRows } from '../shared/PeopleRows';
import { AccountSection } from './AccountSection';
import { EraseRow, ExportRow } from './dataRows';
import { PhoneSection } from './PhoneSection';

export function SettingsScreen({ navigation }: ScreenProps<'Settings'>) {
  const { t } = useTranslation('settings');
  const account = useAccount();
  const isSignedIn = useIsSignedIn();
  const email = useAccountEmail();

  return (
    <Screen title={t('title')}>
      <RowGroup>
        {isSignedIn && email !== undefined ? (
          <Row leading={<Avatar name={email} />} title={email} subtitle={t('account.signedIn')} />
        ) : (
          <Row
            icon="log-in-outline"
            title={t(email ? 'account.signInAgain' : 'account.signInTitle')}
            subtitle={email ?? t('account.signInSubtitle')}
            arrow="chevron"
            onPress={() => navigation.navigate('SignIn')}
          />
        )}
      </RowGroup>
      <PeopleRows />
      <PhoneSection />
      <Section title={t('data.title')}>
        <RowGroup>
          <Row
            icon="cloud-upload-outline"
            title={t('data.backup')}
            subtitle={t('data.backupSubtitle')}
            arrow="chevron"
            onPress={() => navigation.navigate('Backup')}
          />
          <Row
            icon="lock-closed-outline"
            title={t('privacy.title')}
            subtitle={t('data.privacySubtitle')}
            arrow="chevron"
            onPress={() => navigation.navigate('Privacy')}
          />
          <ExportRow />
          {account === undefined && <EraseRow />}
        </RowGroup>
      </Section>
      {account !== undefined && <AccountSection />}
      <RowGroup>
        <Row
          icon="information-circle-outline"
          title={t('about.title')}
          arrow="chevron"
          onPress={() => navigation.navigate('About')}
        />
      </RowGroup>
    </Screen>
  );
}
