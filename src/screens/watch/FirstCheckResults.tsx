import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { VerdictPanel } from '../../components/VerdictPanel';
import { getEmails, type Profile } from '../../features/profiles/profiles';
import { BreachCredit } from '../breaches/BreachCredit';
import { EmailResultRow } from '../breaches/EmailCard';
import { SavedCopyNotice } from '../breaches/OverviewStates';
import { WatchedEmailRow } from './ProfileWatchCard';
import { WatchNotices } from './WatchNotices';

interface FirstCheckResultsProps {
  profile: Profile;
  failedEmailIds: string[];
}

export function FirstCheckResults({ profile, failedEmailIds }: FirstCheckResultsProps) {
  const { t } = useTranslation(['watch', 'common']);
  const navigation = useNavigation();
  const emails = getEmails(profile);
  const unverifiedEmails = emails.filter(({ verified }) => !verified);
  const watchedCount = emails.length - unverifiedEmails.length;
  const hasEmptyResult = emails.some((email) => email.lastCheckedAt && email.breachCount === 0);

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('common:done')} onPress={navigation.goBack} />}
    >
      {watchedCount > 0 ? (
        <VerdictPanel
          tone="success"
          title={t('consent.doneTitle')}
          message={t('explanation.active', { count: watchedCount })}
        />
      ) : (
        <VerdictPanel
          tone="primary"
          icon="mail-unread"
          title={t('consent.waitingTitle')}
          message={t(emails.length > 0 ? 'explanation.noVerifiedEmail' : 'explanation.noEmail')}
        />
      )}
      <SavedCopyNotice />
      <WatchNotices />
      {unverifiedEmails.length > 0 && (
        <Section title={t('consent.unverified')}>
          <RowGroup>
            {unverifiedEmails.map((email) => (
              <WatchedEmailRow key={email.id} email={email} />
            ))}
          </RowGroup>
        </Section>
      )}
      {emails.length > 0 && (
        <Section title={t('consent.results')}>
          <RowGroup>
            {emails.map((email) =>
              failedEmailIds.includes(email.id) ? (
                <Row
                  key={email.id}
                  icon="help"
                  tone="neutral"
                  title={email.address}
                  subtitle={t('consent.unknown')}
                />
              ) : (
                <EmailResultRow key={email.id} email={email} />
              ),
            )}
          </RowGroup>
          {hasEmptyResult && <Banner tone="neutral" message={t('consent.caveat')} />}
          <BreachCredit />
        </Section>
      )}
    </Screen>
  );
}
