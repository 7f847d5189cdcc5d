import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { useAccountEmail } from '../../features/account/useAccountEmail';
import { useApi } from '../../features/session/hooks';
import { requestEmailChangeCode } from '../../features/session/signInRequests';
import type { ScreenProps } from '../../routes/navigators';
import { EmailForm } from '../account/EmailForm';

export function ChangeEmailScreen({ navigation }: ScreenProps<'ChangeEmail'>) {
  const { t } = useTranslation('settings', { keyPrefix: 'changeEmail' });
  const api = useApi();
  const currentEmail = useAccountEmail();
  return (
    <Screen title={t('title')}>
      <RowGroup>
        {currentEmail && <Row icon="at-outline" title={currentEmail} subtitle={t('current')} />}
      </RowGroup>
      <Text color="textSecondary">{t('explanation')}</Text>
      <EmailForm
        label={t('label')}
        requestCode={(email) => requestEmailChangeCode(api, email)}
        onCodeSent={(email) => navigation.navigate('ChangeEmailCode', { email })}
      />
    </Screen>
  );
}
