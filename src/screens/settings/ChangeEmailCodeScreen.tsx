import { useTranslation } from 'react-i18next';
import { useToast } from '../../components/ToastProvider';
import { useChangeEmail } from '../../features/account/useAccountActions';
import { useApi } from '../../features/session/hooks';
import { requestEmailChangeCode } from '../../features/session/signInRequests';
import type { ScreenProps } from '../../routes/navigators';
import { CodeEntryScreen } from '../account/CodeEntryScreen';

export function ChangeEmailCodeScreen({ navigation, route }: ScreenProps<'ChangeEmailCode'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'changeEmail' });
  const { email } = route.params;
  const api = useApi();
  const toast = useToast();
  const { mutateAsync: changeEmail } = useChangeEmail();

  async function verifyCode(code: string): Promise<void> {
    await changeEmail({ email, code });
    navigation.popTo('Settings');
    toast.show(t('done', { email }));
  }

  return (
    <CodeEntryScreen
      email={email}
      submitLabel={t('submit')}
      verifyCode={verifyCode}
      requestCode={() => requestEmailChangeCode(api, email)}
    />
  );
}
