import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Logo } from '../../components/Logo';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { PrivacyLink } from './PrivacyLink';
import { SignInForm } from './SignInForm';

export function SignInScreen() {
  const { t } = useTranslation('account');
  return (
    <Screen title={t('signIn.title')}>
      <HeroCard>
        <Stack direction="row" gap="md">
          <Logo size={48} />
          <Stack gap="xs" fill>
            <Text variant="title">{t('signIn.noPassword')}</Text>
            <Text variant="secondary">{t('signIn.reason')}</Text>
          </Stack>
        </Stack>
      </HeroCard>
      <SignInForm />
      <PrivacyLink />
    </Screen>
  );
}
