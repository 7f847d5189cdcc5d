import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useAccountEmail } from '../../features/account/useAccountEmail';
import { useApi } from '../../features/session/hooks';
import { requestSignInCode } from '../../features/session/signInRequests';
import { EmailForm } from './EmailForm';

export function SignInForm() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  const api = useApi();
  return (
    <EmailForm
      label={t('signIn.emailLabel')}
      initialEmail={useAccountEmail()}
      requestCode={(email) => requestSignInCode(api, email)}
      onCodeSent={(email) => navigation.navigate('SignInCode', { email })}
    />
  );
}
