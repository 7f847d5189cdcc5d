import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { useAnnouncement } from '../../components/useAnnouncement';
import { useServices } from '../../platform/ServicesContext';

interface IncompletePurchaseProps extends Pick<ComponentProps<typeof EmptyState>, 'action'> {
  outcome: 'purchasePending' | 'unconfirmed';
}

/** Replaces the offer while a purchase awaits the store or the server, so nobody pays twice. */
export function IncompletePurchase({ outcome, action }: IncompletePurchaseProps) {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const title = t(`outcomes.${outcome}.title`);
  const message = t(`outcomes.${outcome}.message`, { store: t(`stores.${billing.store}`) });
  useAnnouncement(title, message);
  return (
    <EmptyState
      icon="hourglass-outline"
      tone="warning"
      title={title}
      message={message}
      action={action}
    />
  );
}
