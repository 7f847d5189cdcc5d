import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import type { StoreName } from '../../platform/billing';
import { useServices } from '../../platform/ServicesContext';
import { useLinks } from '../shared/useLinks';

const TERMS_URLS: Record<StoreName, string> = {
  appStore: 'https://www.apple.com/legal/internet-services/itunes/dev/stdeula/',
  googlePlay: 'https://play.google.com/about/play-terms/',
};

export function RenewalTerms() {
  const { t } = useTranslation('plan');
  const { billing } = useServices();
  const links = useLinks();
  const navigation = useNavigation();
  return (
    <Stack gap="none">
      <Text variant="secondary" align="center">
        {t('terms.renewal', { store: t(`stores.${billing.store}`) })}
      </Text>
      <Stack direction="row" justify="center" gap="xl" wrap>
        <TextLink
          label={t('terms.termsOfUse')}
          arrow="external"
          onPress={() => links.openWebPage(TERMS_URLS[billing.store])}
        />
        <TextLink
          label={t('terms.privacy')}
          arrow="chevron"
          onPress={() => navigation.navigate('Privacy')}
        />
      </Stack>
    </Stack>
  );
}
