import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDialog } from '../../components/DialogProvider';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useToast } from '../../components/ToastProvider';
import { useReplaceKey } from '../../features/household/mutations';
import type { Subscription } from '../../features/plan/subscription';
import { useShowError } from '../shared/errorViews';

/** Says how a phone without the household key gets it. */
export function ReconnectNotice({ subscription }: { subscription: Subscription }) {
  const { t } = useTranslation('household', { keyPrefix: 'reconnect' });
  const navigation = useNavigation();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const { mutateAsync, isPending } = useReplaceKey();

  async function replaceKey(): Promise<void> {
    const text = { title: t('replaceTitle'), message: t('replaceMessage') };
    if (await dialog.confirm({ ...text, confirmLabel: t('replace') })) {
      await mutateAsync();
      toast.show(t('replaced'));
    }
  }

  if (subscription.role !== 'organiser') {
    const organiser = subscription.seats.find(({ role }) => role === 'organiser');
    return (
      <Banner
        tone="warning"
        icon="key"
        title={t('title')}
        message={t('member', { name: organiser?.displayName ?? '' })}
        action={{
          label: t('enterCode'),
          arrow: 'chevron',
          onPress: () => navigation.navigate('JoinHousehold'),
        }}
      />
    );
  }
  return (
    <>
      <Banner tone="warning" icon="key" title={t('title')} message={t('organiser')} />
      <RowGroup>
        <Row
          icon="cloud-download-outline"
          title={t('restore')}
          subtitle={t('restoreDetail')}
          arrow="chevron"
          onPress={() => navigation.navigate('Restore')}
        />
        <Row
          icon="key-outline"
          title={t('replace')}
          subtitle={t('replaceDetail')}
          disabled={isPending}
          arrow="none"
          onPress={() => replaceKey().catch(showError)}
        />
      </RowGroup>
    </>
  );
}
