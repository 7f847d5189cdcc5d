import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { useToast } from '../../components/ToastProvider';
import { VerdictPanel } from '../../components/VerdictPanel';
import { useDeleteAccount } from '../../features/account/useAccountActions';
import { useAccountEmail } from '../../features/account/useAccountEmail';
import { useOverview } from '../../features/overview/useOverview';
import type { ScreenProps } from '../../routes/navigators';
import { useLocalDataQuestion } from '../account/useLocalDataQuestion';
import { useShowError } from '../shared/errorViews';
import { ExportRow } from './dataRows';
import { useLeaveSettings } from './useLeaveSettings';

export function DeleteAccountScreen({ navigation }: ScreenProps<'DeleteAccount'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'deleteAccount' });
  const toast = useToast();
  const showError = useShowError();
  const email = useAccountEmail() ?? '';
  const askAboutLocalData = useLocalDataQuestion();
  const leaveSettings = useLeaveSettings();
  const { mutateAsync, isPending } = useDeleteAccount();

  const subscription = useOverview().data?.subscription;
  const isOrganiser = subscription?.role === 'organiser';
  const memberCount = subscription?.seats.filter(({ role }) => role === 'member').length ?? 0;

  async function deleteAccount(): Promise<void> {
    const localData = await askAboutLocalData({
      title: t('questionTitle'),
      message: t('questionMessage'),
      keepLabel: t('keep'),
      eraseLabel: t('erase'),
    });
    if (localData !== null) {
      await mutateAsync(localData);
      leaveSettings();
      toast.show(t('done'));
    }
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <Button
          label={t('submit')}
          variant="danger"
          isLoading={isPending}
          onPress={() => deleteAccount().catch(showError)}
        />
      }
    >
      <VerdictPanel
        tone="danger"
        icon="trash"
        title={t('heading')}
        message={t('subheading', { email })}
      />
      {subscription?.billing && (
        <Banner
          tone="warning"
          title={t('subscription')}
          message={t('subscriptionDetail', { store: t(`stores.${subscription.billing.store}`) })}
          action={{
            label: t('managePlan'),
            arrow: 'chevron',
            onPress: () => navigation.navigate('Plan'),
          }}
        />
      )}
      {isOrganiser && memberCount > 0 && (
        <Banner
          tone="warning"
          icon="people"
          title={t('members', { count: memberCount })}
          message={t('membersDetail')}
        />
      )}
      <Section title={t('whatGoes')}>
        <RowGroup>
          <Row
            icon="mail-outline"
            tone="neutral"
            title={t('emails')}
            subtitle={t('emailsDetail')}
          />
          {subscription && (
            <Row
              icon="people-outline"
              tone="neutral"
              title={t('membership')}
              subtitle={t('membershipDetail')}
            />
          )}
          <Row icon="phone-portrait-outline" tone="neutral" title={t('sessions')} />
        </RowGroup>
      </Section>
      <Section title={t('before')}>
        <RowGroup>
          <ExportRow />
        </RowGroup>
      </Section>
    </Screen>
  );
}
