import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { Subscription } from '../../features/plan/subscription';

function getNotice({ status, role, seats, seatCount }: Subscription) {
  if (status === 'expired') {
    return 'expired';
  }
  if (role !== 'organiser') {
    return seats.some(({ isOwn, isWithinLimit }) => isOwn && !isWithinLimit) ? 'noSeat' : null;
  }
  if (seats.length > seatCount) {
    return 'overLimit';
  }
  return seats.length === seatCount ? 'full' : null;
}

/** Says why the plan leaves someone out, or takes nobody new. */
export function PlanNotice({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('household', { keyPrefix: 'notices' });
  const navigation = useNavigation();
  const notice = getNotice(subscription);
  return (
    notice && (
      <Banner
        tone={notice === 'full' ? 'neutral' : 'warning'}
        title={t(`${notice}.title`)}
        message={t(`${notice}.message`)}
        action={{
          label: t('action'),
          arrow: 'chevron',
          onPress: () => navigation.navigate('Plan'),
        }}
      />
    )
  );
}
