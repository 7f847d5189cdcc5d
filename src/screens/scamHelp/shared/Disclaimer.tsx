import { useTranslation } from 'react-i18next';
import { Text } from '../../../components/Text';
import { GUIDANCE_CHECKED_ON } from '../../../content/scamHelp/sources';
import { formatLongDate } from '../../../format/calendarDate';

export function Disclaimer() {
  const { t } = useTranslation('scamHelp');
  return (
    <Text variant="secondary" align="center">
      {t('guide.disclaimer', { date: formatLongDate(GUIDANCE_CHECKED_ON) })}
    </Text>
  );
}
