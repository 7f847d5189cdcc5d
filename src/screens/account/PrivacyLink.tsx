import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/TextLink';

export function PrivacyLink() {
  const { t } = useTranslation('account');
  const navigation = useNavigation();
  return (
    <TextLink
      prefix={t('privacy.promise')}
      label={t('privacy.link')}
      arrow="chevron"
      align="center"
      onPress={() => navigation.navigate('Privacy')}
    />
  );
}
