import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { useOverview } from '../../features/overview/useOverview';
import { getEmails } from '../../features/profiles/profiles';
import { useProfiles } from '../../features/profiles/useProfiles';
import { useIsSignedIn } from '../../features/session/hooks';
import { getProfileLabel } from '../profiles/getProfileLabel';
import { useProfileActions } from '../profiles/useProfileActions';
import { SignInPrompt } from '../shared/SignInPrompt';
import { BreachCredit } from './BreachCredit';
import { EmailCard } from './EmailCard';
import { OverviewPlaceholder, SavedCopyNotice } from './OverviewStates';

/** The emails that can be checked: everyone's, or only those of `profileId` if it exists. */
export function EmailBreachPanel({ profileId }: { profileId?: string }) {
  const { t } = useTranslation('breaches', { keyPrefix: 'check' });
  const isSignedIn = useIsSignedIn();
  const overview = useOverview().data;
  const profiles = useProfiles();
  const { addEmail } = useProfileActions();

  if (overview === undefined) {
    return isSignedIn ? (
      <OverviewPlaceholder />
    ) : (
      <SignInPrompt icon="mail-outline" title={t('heading')} message={t('signInMessage')} />
    );
  }

  const selectedProfile = profiles.find(({ id }) => id === profileId);
  const listedProfiles = (selectedProfile ? [selectedProfile] : profiles).filter(
    (profile) => getEmails(profile).length > 0,
  );
  const addAction = { label: t('addEmail'), onPress: () => addEmail(selectedProfile, 'check') };

  if (listedProfiles.length === 0) {
    return (
      <EmptyState
        icon="mail-outline"
        title={t('heading')}
        message={t('emptyMessage')}
        action={addAction}
      />
    );
  }
  return (
    <>
      <SavedCopyNotice />
      <Text color="textSecondary">{t('introduction')}</Text>
      {listedProfiles.map((profile) => (
        <Section key={profile.id} title={getProfileLabel(profile)}>
          {getEmails(profile).map((email) => (
            <EmailCard key={email.id} email={email} />
          ))}
        </Section>
      ))}
      <Button {...addAction} icon="add" variant="tinted" />
      <BreachCredit />
    </>
  );
}
