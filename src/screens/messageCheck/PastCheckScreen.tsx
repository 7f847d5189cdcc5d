import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { VerdictPanel } from '../../components/VerdictPanel';
import { checkCollection } from '../../features/messageCheck/history/checkRecords';
import { formatLongDate, toCalendarDate } from '../../format/calendarDate';
import type { ScreenProps } from '../../routes/navigators';
import { useDatabase, useRecord } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';
import { MessageResult } from './MessageResult';
import { ReasonList } from './ReasonList';
import { getVerdictTitle, VERDICT_TONES } from './verdictAppearance';

export function PastCheckScreen({ navigation, route }: ScreenProps<'PastCheck'>) {
  const { t } = useTranslation(['messageCheck', 'common']);
  const { checkId } = route.params;
  const record = useRecord(checkCollection, checkId);
  const database = useDatabase();
  const dialog = useDialog();
  const showError = useShowError();

  if (!record) {
    return (
      <Screen title={t('history.title')}>
        <EmptyState
          icon="time-outline"
          title={t('history.missingTitle')}
          message={t('history.missingMessage')}
          action={{ label: t('common:done'), onPress: () => navigation.goBack() }}
        />
      </Screen>
    );
  }
  const { kind, input, verdict, reasons, message, firmRequest, createdAt } = record;

  async function deleteCheck() {
    const isConfirmed = await dialog.confirm({
      title: t('history.deleteTitle'),
      message: t('history.deleteMessage'),
      confirmLabel: t('common:delete'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await database.delete(checkCollection, checkId).then(() => navigation.goBack(), showError);
    }
  }

  function checkAgain() {
    if (kind === 'domain') {
      navigation.replace('DomainCheck', { domain: input });
    } else if (firmRequest) {
      navigation.replace('FirmResult', { request: firmRequest });
    } else {
      navigation.popTo('Tabs', { screen: 'Check', params: { segment: 'firm' } });
    }
  }

  return (
    <Screen
      title={t(`history.kinds.${kind}`)}
      action={<IconButton icon="trash-outline" label={t('history.delete')} onPress={deleteCheck} />}
      footer={!message && <Button label={t('history.checkAgain')} onPress={checkAgain} />}
    >
      <Text variant="secondary">
        {t('history.checkedOn', { date: formatLongDate(toCalendarDate(new Date(createdAt))) })}
      </Text>
      {message ? (
        <MessageResult verdict={verdict} reasons={reasons} {...message} />
      ) : (
        <>
          <VerdictPanel
            tone={VERDICT_TONES[verdict]}
            title={getVerdictTitle(kind, verdict)}
            message={t('history.outdated')}
          />
          <Text variant="title">{input}</Text>
          <ReasonList reasons={reasons} />
        </>
      )}
    </Screen>
  );
}
