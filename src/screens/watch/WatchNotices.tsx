import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { useOverview } from '../../features/overview/useOverview';
import { useDismissWatchLoss } from '../../features/watch/mutations';
import { RESUME_NOTICE_ID, resumeNoticeCollection } from '../../features/watch/resumeNotice';
import { useServices } from '../../platform/ServicesContext';
import { useNotificationPermission } from '../../platform/useNotificationPermission';
import { useDatabase, useRecord } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';
import { useWatchSummary } from './WatchStatusRow';

/** Tells the user that Watch has stopped, has resumed, or cannot notify them. */
export function WatchNotices({ hasPlanLink = true }: { hasPlanLink?: boolean }) {
  const overview = useOverview().data;
  const isActive = useWatchSummary()?.state === 'active';
  return (
    <>
      {overview?.watchLoss && (
        <LossNotice
          loss={overview.watchLoss}
          profiles={overview.profiles}
          hasPlanLink={hasPlanLink}
        />
      )}
      {isActive && <ResumeNotice />}
      {isActive && <PermissionNotice />}
    </>
  );
}

interface LossNoticeProps {
  loss: Schemas['WatchLoss'];
  profiles: Schemas['Profile'][];
  hasPlanLink: boolean;
}

function LossNotice({ loss: { reason, profileIds }, profiles, hasPlanLink }: LossNoticeProps) {
  const { t } = useTranslation('watch');
  const navigation = useNavigation();
  const showError = useShowError();
  const dismissal = useDismissWatchLoss();
  const names = profiles
    .filter(({ id }) => profileIds.includes(id))
    .map(({ displayName }) => displayName)
    .join(', ');
  const cause = reason === 'planExpired' || reason === 'overSeatLimit' ? reason : 'removed';
  return (
    <Banner
      tone="warning"
      title={t('notice.lossTitle', { names })}
      message={t(`notice.loss.${cause}`)}
      action={
        hasPlanLink
          ? {
              label: t('screen.seePlans'),
              arrow: 'chevron',
              onPress: () => navigation.navigate('Plan'),
            }
          : undefined
      }
      onDismiss={() => dismissal.mutate(undefined, { onError: showError })}
    />
  );
}

function ResumeNotice() {
  const { t } = useTranslation('watch', { keyPrefix: 'notice' });
  const database = useDatabase();
  const showError = useShowError();
  if (useRecord(resumeNoticeCollection, RESUME_NOTICE_ID) === undefined) {
    return null;
  }
  return (
    <Banner
      tone="success"
      title={t('resumedTitle')}
      message={t('resumedMessage')}
      onDismiss={() => database.clear(resumeNoticeCollection).catch(showError)}
    />
  );
}

function PermissionNotice() {
  const { t } = useTranslation('watch', { keyPrefix: 'notice' });
  const { links } = useServices();
  const showError = useShowError();
  const { permission, requestPermission } = useNotificationPermission();
  if (permission === undefined || permission === 'granted') {
    return null;
  }
  return (
    <Banner
      tone="warning"
      icon="notifications-off-outline"
      title={t('deniedTitle')}
      message={t('deniedMessage')}
      action={
        permission === 'denied'
          ? {
              label: t('openSettings'),
              arrow: 'external',
              onPress: () => links.openSettings().catch(showError),
            }
          : { label: t('allow'), onPress: () => requestPermission().catch(showError) }
      }
    />
  );
}
