import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Text } from '../../components/Text';
import { checkCollection, MAX_CHECK_COUNT } from '../../features/messageCheck/history/checkRecords';
import { useCheckHistory } from '../../features/messageCheck/history/useCheckHistory';
import type { ScreenProps } from '../../routes/navigators';
import { useDatabase } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';
import { CheckRow } from './CheckRow';

export function CheckHistoryScreen({ navigation }: ScreenProps<'CheckHistory'>) {
  const { t } = useTranslation(['messageCheck', 'common']);
  const records = useCheckHistory();
  const database = useDatabase();
  const dialog = useDialog();
  const showError = useShowError();
  const hasRecords = records.length > 0;

  async function deleteAllChecks() {
    const isConfirmed = await dialog.confirm({
      title: t('history.deleteAllTitle', { count: records.length }),
      message: t('history.deleteAllMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.clear(checkCollection).catch(showError);
    }
  }

  return (
    <ListScreen
      title={t('history.title')}
      items={records}
      getKey={(record) => record.id}
      renderRow={(record) => <CheckRow record={record} />}
      listHeader={
        hasRecords && (
          <Text variant="secondary">{t('history.note', { count: MAX_CHECK_COUNT })}</Text>
        )
      }
      listFooter={
        hasRecords && (
          <Button variant="dangerText" label={t('history.deleteAll')} onPress={deleteAllChecks} />
        )
      }
      emptyState={
        <EmptyState
          icon="time-outline"
          title={t('history.emptyTitle')}
          message={t('history.emptyMessage')}
          action={{
            label: t('history.emptyAction'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Check' }),
          }}
        />
      }
    />
  );
}
