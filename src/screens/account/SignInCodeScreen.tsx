import { useTranslation } from 'react-i18next';
import { useApi } from '../../features/session/hooks';
import { requestSignInCode, verifySignInCode } from '../../features/session/signInRequests';
import { useAccountSwitch } from '../../features/session/useAccountSwitch';
import type { ScreenProps } from '../../routes/navigators';
import { CodeEntryScreen } from './CodeEntryScreen';
import { useLocalDataQuestion } from './useLocalDataQuestion';

export function SignInCodeScreen({ navigation, route }: ScreenProps<'SignInCode'>) {
  const { t } = useTranslation('account');
  const { email } = route.params;
  const api = useApi();
  const { getPreviousEmail, startSession } = useAccountSwitch();
  const askAboutLocalData = useLocalDataQuestion();

  async function verifyCode(code: string): Promise<void> {
    const signIn = await verifySignInCode(api, { email, code });
    const previousEmail = getPreviousEmail(signIn.user);
    const localData =
      previousEmail === undefined
        ? 'keep'
        : await askAboutLocalData({
            title: t('otherAccount.title'),
            message: t('otherAccount.message', { email: previousEmail }),
            keepLabel: t('otherAccount.keep'),
            eraseLabel: t('otherAccount.erase'),
          });
    if (localData === null) {
      navigation.goBack();
      return;
    }
    await startSession(signIn, localData);

    // Welcome has its own form, so no SignIn screen lies beneath when the user came from there.
    const hasSignInScreen = navigation.getState().routes.some(({ name }) => name === 'SignIn');
    navigation.pop(hasSignInScreen ? 2 : 1);
  }

  return (
    <CodeEntryScreen
      email={email}
      submitLabel={t('signIn.title')}
      verifyCode={verifyCode}
      requestCode={() => requestSignInCode(api, email)}
    />
  );
}
