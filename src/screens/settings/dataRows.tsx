import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator } from 'react-native';
import { Row } from '../../components/Row';
import { useExportData } from '../../features/account/useAccountActions';
import { useAccountSwitch } from '../../features/session/useAccountSwitch';
import { useConfirmErase } from '../account/useLocalDataQuestion';
import { useShowError } from '../shared/errorViews';
import { useLeaveSettings } from './useLeaveSettings';

export function ExportRow() {
  const { t } = useTranslation('settings');
  const showError = useShowError();
  const { mutate: exportData, isPending } = useExportData();
  return (
    <Row
      icon="download-outline"
      title={t('export.title')}
      subtitle={t('export.subtitle')}
      trailing={isPending && <ActivityIndicator />}
      disabled={isPending}
      arrow="external"
      onPress={() => exportData(undefined, { onError: showError })}
    />
  );
}

export function EraseRow() {
  const { t } = useTranslation('settings');
  const showError = useShowError();
  const confirmErase = useConfirmErase();
  const leaveSettings = useLeaveSettings();
  const { endSession } = useAccountSwitch();

  async function eraseData(): Promise<void> {
    if (await confirmErase()) {
      await endSession('erase');
      leaveSettings();
    }
  }

  return (
    <Row
      icon="trash-outline"
      tone="danger"
      title={t('data.erase')}
      titleColor="danger"
      arrow="none"
      onPress={() => eraseData().catch(showError)}
    />
  );
}

export function DeleteAccountRow() {
  const { t } = useTranslation('settings');
  const navigation = useNavigation();
  return (
    <Row
      icon="trash-outline"
      tone="danger"
      title={t('account.delete')}
      titleColor="danger"
      arrow="chevron"
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
