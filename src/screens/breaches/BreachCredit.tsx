import { useTranslation } from 'react-i18next';
import { TextLink } from '../../components/TextLink';
import { useLinks } from '../shared/useLinks';

/** The attribution that the data's CC BY 4.0 licence requires wherever the data appears. */
export function BreachCredit() {
  const { t } = useTranslation('breaches');
  const { openWebPage } = useLinks();
  return (
    <TextLink
      prefix={t('creditPrefix')}
      label={t('credit')}
      arrow="external"
      align="center"
      onPress={() => openWebPage('https://haveibeenpwned.com')}
    />
  );
}
