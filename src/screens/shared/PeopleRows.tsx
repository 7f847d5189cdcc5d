import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useOverview } from '../../features/overview/useOverview';
import { useProfiles } from '../../features/profiles/useProfiles';

/** The entries to Profiles, Household and Plan, on Home and in Settings. */
export function PeopleRows() {
  const { t } = useTranslation('home', { keyPrefix: 'people' });
  const { t: tPlan } = useTranslation('plan');
  const navigation = useNavigation();
  const profiles = useProfiles();
  const subscription = useOverview().data?.subscription;
  const isShared = subscription !== undefined && subscription.seatCount > 1;

  return (
    <Section title={t('title')}>
      <RowGroup>
        <Row
          icon="person-outline"
          title={t('profiles')}
          subtitle={profiles.map(({ displayName }) => displayName).join(', ') || t('profilesEmpty')}
          arrow="chevron"
          onPress={() => navigation.navigate('Profiles')}
        />
        <Row
          icon="people-outline"
          title={t('household')}
          subtitle={
            isShared
              ? t('places', {
                  usedCount: Math.min(subscription.seats.length, subscription.seatCount),
                  seatCount: subscription.seatCount,
                })
              : t('householdEmpty')
          }
          arrow="chevron"
          onPress={() => navigation.navigate('Household')}
        />
        <Row
          icon="ribbon-outline"
          title={t('plan')}
          subtitle={
            subscription && subscription.status !== 'expired'
              ? tPlan('planName', { tier: tPlan(`tiers.${subscription.tier}`) })
              : t('planEmpty')
          }
          arrow="chevron"
          onPress={() => navigation.navigate('Plan')}
        />
      </RowGroup>
    </Section>
  );
}
