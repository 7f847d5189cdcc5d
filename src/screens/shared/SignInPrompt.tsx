import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import type { IconName } from '../../components/Icon';

interface SignInPromptProps {
  icon: IconName;
  title: string;
  /** Says why this feature needs an account. */
  message: string;
}

/** Stands in for content that needs a session. Signing in returns to the same screen. */
export function SignInPrompt(props: SignInPromptProps) {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <EmptyState
      {...props}
      action={{ label: t('signIn.title'), onPress: () => navigation.navigate('SignIn') }}
    />
  );
}
