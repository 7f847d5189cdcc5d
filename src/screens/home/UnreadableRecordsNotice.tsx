import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { useDatabase } from '../../storage/hooks';

export function UnreadableRecordsNotice() {
  const { t } = useTranslation('home');
  const navigation = useNavigation();
  const { unreadableCount } = useDatabase();
  if (unreadableCount === 0) {
    return null;
  }
  return (
    <Banner
      tone="warning"
      title={t('unreadable.title', { count: unreadableCount })}
      message={t('unreadable.message')}
      action={{
        label: t('unreadable.action'),
        arrow: 'chevron',
        onPress: () => navigation.navigate('Restore'),
      }}
    />
  );
}
