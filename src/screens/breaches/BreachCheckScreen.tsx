import { useTranslation } from 'react-i18next';
import { Screen } from '../../components/Screen';
import type { ScreenProps } from '../../routes/navigators';
import { EmailBreachPanel } from './EmailBreachPanel';

export function BreachCheckScreen({ route }: ScreenProps<'BreachCheck'>) {
  const { t } = useTranslation('breaches');
  return (
    <Screen title={t('check.title')}>
      <EmailBreachPanel profileId={route.params?.profileId} />
    </Screen>
  );
}
