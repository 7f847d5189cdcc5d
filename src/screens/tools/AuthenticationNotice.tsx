import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import type { AuthenticationOutcome } from '../../features/vault/authentication';
import { useLockoutSeconds } from '../../features/vault/useLockoutSeconds';
import { useServices } from '../../platform/ServicesContext';

/** Says why device authentication did not succeed. Cancelling needs no explanation. */
export function AuthenticationNotice({ outcome }: { outcome: AuthenticationOutcome | undefined }) {
  const { t } = useTranslation('tools', { keyPrefix: 'authentication' });
  const { device } = useServices();
  const lockoutSeconds = useLockoutSeconds(outcome);

  if (outcome?.status === 'noScreenLock') {
    return (
      <Banner
        tone="warning"
        title={t('noScreenLockTitle')}
        message={t(`noScreenLock.${device.os}`)}
      />
    );
  }
  if (outcome?.status === 'failed') {
    const message = t('failed', { count: outcome.remainingAttemptCount });
    return <Banner tone="danger" title={t('failedTitle')} message={message} />;
  }
  if (lockoutSeconds > 0) {
    const message = t('lockedOut', { count: lockoutSeconds });
    return (
      <Banner tone="warning" icon="time-outline" title={t('lockedOutTitle')} message={message} />
    );
  }
  return null;
}
