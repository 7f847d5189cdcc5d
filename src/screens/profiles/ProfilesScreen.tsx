import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useOverview } from '../../features/overview/useOverview';
import { getMemberSeats } from '../../features/profiles/limits';
import { getEmails } from '../../features/profiles/profiles';
import { useProfiles } from '../../features/profiles/useProfiles';
import type { ScreenProps } from '../../routes/navigators';
import { getProfileLabel } from './getProfileLabel';
import { useProfileActions } from './useProfileActions';

export function ProfilesScreen({ navigation }: ScreenProps<'Profiles'>) {
  const { t } = useTranslation('profiles');
  const profiles = useProfiles();
  const memberSeats = getMemberSeats(useOverview().data);
  const { allowance, addProfile } = useProfileActions();

  return (
    <Screen
      title={t('list.title')}
      footer={<Button label={t('list.add')} icon="add" onPress={() => addProfile()} />}
    >
      {profiles.length === 0 ? (
        <EmptyState
          icon="people-outline"
          title={t('list.emptyTitle')}
          message={t('list.emptyMessage')}
        />
      ) : (
        <Section title={t('list.section')} detail={t('list.usage', { ...allowance })}>
          <RowGroup>
            {profiles.map((profile) => (
              <Row
                key={profile.id}
                leading={<Avatar name={profile.displayName} />}
                title={getProfileLabel(profile)}
                subtitle={[
                  t(profile.isAdult ? 'ageGroup.adult' : 'ageGroup.child'),
                  t('emailCount', { count: getEmails(profile).length }),
                ].join(' · ')}
                arrow="chevron"
                onPress={() => navigation.navigate('Profile', { profileId: profile.id })}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {memberSeats.length > 0 && (
        <Section title={t('list.members')}>
          <RowGroup>
            {memberSeats.map(({ profileId, displayName = '' }) => (
              <Row
                key={profileId}
                leading={<Avatar name={displayName} />}
                title={displayName}
                subtitle={t('list.member')}
                arrow="chevron"
                onPress={() => navigation.navigate('Household')}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {profiles.length > 0 && <Banner icon="lock-closed-outline" message={t('list.note')} />}
    </Screen>
  );
}
