import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { useDialog } from '../../components/DialogProvider';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useToast } from '../../components/ToastProvider';
import { useSignOut, useSignOutOtherPhones } from '../../features/account/useAccountActions';
import { useIsSignedIn } from '../../features/session/hooks';
import { useLocalDataQuestion } from '../account/useLocalDataQuestion';
import { useShowError } from '../shared/errorViews';
import { DeleteAccountRow } from './dataRows';
import { useLeaveSettings } from './useLeaveSettings';

export function AccountSection() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  const isSignedIn = useIsSignedIn();
  return (
    <Section title={t('account.title')}>
      <RowGroup>
        {isSignedIn && (
          <Row
            icon="at-outline"
            title={t('account.changeEmail')}
            arrow="chevron"
            onPress={() => navigation.navigate('ChangeEmail')}
          />
        )}
        <SignOutRow />
        {isSignedIn && <SignOutOtherPhonesRow />}
        {isSignedIn && <DeleteAccountRow />}
      </RowGroup>
    </Section>
  );
}

function SignOutRow() {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const showError = useShowError();
  const askAboutLocalData = useLocalDataQuestion();
  const leaveSettings = useLeaveSettings();
  const { mutateAsync, isPending } = useSignOut();

  async function signOut(): Promise<void> {
    const localData = await askAboutLocalData({
      title: t('signOut.title'),
      message: t('signOut.message'),
      keepLabel: t('signOut.keep'),
      eraseLabel: t('signOut.erase'),
    });
    if (localData !== null) {
      await mutateAsync(localData);
      leaveSettings();
      toast.show(t('signOut.done'));
    }
  }

  return (
    <Row
      icon="log-out-outline"
      title={t('account.signOut')}
      trailing={isPending && <ActivityIndicator />}
      disabled={isPending}
      arrow="none"
      onPress={() => signOut().catch(showError)}
    />
  );
}

function SignOutOtherPhonesRow() {
  const { t } = useTranslation('settings');
  const toast = useToast();
  const dialog = useDialog();
  const showError = useShowError();
  const { mutateAsync, isPending } = useSignOutOtherPhones();

  async function signOutOtherPhones(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('signOutOthers.title'),
      message: t('signOutOthers.message'),
      confirmLabel: t('signOutOthers.confirm'),
    });
    if (isConfirmed) {
      await mutateAsync();
      toast.show(t('signOutOthers.done'));
    }
  }

  return (
    <Row
      icon="phone-portrait-outline"
      title={t('account.signOutOthers')}
      trailing={isPending && <ActivityIndicator />}
      disabled={isPending}
      arrow="none"
      onPress={() => signOutOtherPhones().catch(showError)}
    />
  );
}
