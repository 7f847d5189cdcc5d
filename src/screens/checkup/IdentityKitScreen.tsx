import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { BulletList } from '../../components/StepList';
import { TextLink } from '../../components/TextLink';
import { hasActivePlan, useOverview } from '../../features/overview/useOverview';
import type { ScreenProps } from '../../routes/navigators';
import { useIsLargeText } from '../../theme/useIsLargeText';
import { LoadError } from '../shared/errorViews';
import { KitChecklist } from './KitChecklist';
import { ManagedProfileLabel } from './ManagedProfileLabel';
import { ProfileSwitcher, useSelectedProfileId } from './ProfileSwitcher';

export function IdentityKitScreen({ navigation, route }: ScreenProps<'IdentityKit'>) {
  const { t } = useTranslation('checkup', { keyPrefix: 'kit' });
  const isLargeText = useIsLargeText();
  const overview = useOverview();
  const profileId = useSelectedProfileId(route.params?.profileId);

  if (hasActivePlan(overview.data)) {
    return (
      <Screen
        title={t(isLargeText ? 'shortTitle' : 'title')}
        action={
          <ProfileSwitcher
            profileId={profileId}
            hasName={false}
            onChange={(selectedId) => navigation.setParams({ profileId: selectedId })}
          />
        }
      >
        <ManagedProfileLabel profileId={profileId} />
        <KitChecklist key={profileId} profileId={profileId} />
      </Screen>
    );
  }

  // Without the overview the plan is unknown, and a paying user must not be asked to buy one.
  if (overview.isLoading || overview.isLoadingError) {
    return (
      <Screen title={t('title')}>
        {overview.isLoading ? (
          <SkeletonRows rowCount={5} />
        ) : (
          <LoadError error={overview.error} onRetry={overview.refetch} />
        )}
      </Screen>
    );
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('locked.action')} onPress={() => navigation.navigate('Plan')} />}
    >
      <EmptyState
        icon="finger-print-outline"
        title={t('locked.title')}
        message={t('locked.message')}
      />
      <Card>
        <BulletList items={[t('locked.reports'), t('locked.cifas'), t('locked.profiles')]} />
      </Card>
      <TextLink
        prefix={t('locked.scammed')}
        label={t('locked.scamHelp')}
        arrow="chevron"
        align="center"
        onPress={() => navigation.popTo('Tabs', { screen: 'ScamHelp' })}
      />
    </Screen>
  );
}
