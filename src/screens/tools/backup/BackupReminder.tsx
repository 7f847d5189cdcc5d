import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { useBackupStatus } from '../../../features/backup/useBackupStatus';

/** Shown on Home while a record that the user wrote is in no backup. */
export function BackupReminder() {
  const { t } = useTranslation('tools', { keyPrefix: 'backup' });
  const navigation = useNavigation();
  const { pendingCount } = useBackupStatus();
  if (pendingCount === 0) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="cloud-upload-outline"
        tone="warning"
        title={t('pending')}
        subtitle={t('pendingMessage', { count: pendingCount })}
        arrow="chevron"
        onPress={() => navigation.navigate('Backup')}
      />
    </RowGroup>
  );
}
