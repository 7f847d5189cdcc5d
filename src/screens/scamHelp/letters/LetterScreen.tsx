import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { LETTER_TITLES, type LetterKind } from '../../../content/scamHelp/letters/kinds';
import { letterCollection } from '../../../features/scamHelp/collections';
import { canReferToOmbudsman } from '../../../features/scamHelp/deadlines';
import { useToday } from '../../../features/scamHelp/hooks';
import {
  findLetter,
  getLetterBody,
  listBlanks,
  listLetterKinds,
} from '../../../features/scamHelp/letters';
import type { CaseFile } from '../../../features/scamHelp/records';
import { findUnansweredQuestion, listBankLetterKinds } from '../../../features/scamHelp/rights';
import { useLetter } from '../../../features/scamHelp/useLetter';
import { deleteLetter } from '../../../features/scamHelp/writes';
import { formatLongDate } from '../../../format/calendarDate';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { DeleteButton } from '../shared/DeleteButton';
import { QuestionCard } from '../shared/QuestionCard';
import type { CaseScreenProps } from '../shared/withCaseFile';
import { LetterPreview } from './LetterPreview';
import { useLetterExport } from './useLetterExport';

function LetterBuilder({ file, kind }: { file: CaseFile; kind: LetterKind }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'letters' });
  const navigation = useNavigation();
  const database = useDatabase();
  const dialog = useDialog();
  const showError = useShowError();
  const today = useToday();
  const { letter, rebuiltLetter, isStored, isOutdated } = useLetter(file, kind);
  const { exportLetter, isExporting } = useLetterExport(letter);
  const { caseId, editedBody, sentOn } = letter;
  const body = getLetterBody(letter);
  const blanks = listBlanks(body);
  const followsCase = editedBody === null && sentOn === null;

  const openEditor = () => navigation.navigate('ScamLetterEdit', { caseId, kind });
  const openDetails = () =>
    navigation.navigate('ScamCaseSection', {
      caseId,
      section: kind === 'ombudsman' ? 'ombudsmanLetter' : 'bankLetter',
    });

  async function rebuildLetter(): Promise<void> {
    const isConfirmed =
      editedBody === null ||
      (await dialog.confirm({
        title: t('replaceTitle'),
        message: t('replaceMessage'),
        confirmLabel: t('replaceConfirm'),
        isDestructive: true,
      }));
    if (isConfirmed) {
      await database.put(letterCollection, rebuiltLetter).catch(showError);
    }
  }

  const actions = [
    { label: t('edit'), icon: 'create-outline', onPress: openEditor },
    { label: t('share'), icon: 'paper-plane-outline', onPress: () => exportLetter('text') },
    { label: t('copy'), icon: 'copy-outline', onPress: () => exportLetter('clipboard') },
  ] as const;
  const needsUpdate = isOutdated && followsCase;
  const needsFilling = blanks.length > 0 && !needsUpdate;

  return (
    <Screen
      title={LETTER_TITLES[kind]}
      footer={
        <>
          {needsUpdate && <Button label={t('update')} onPress={rebuildLetter} />}
          {needsFilling && (
            <Button label={t('fillBlanks')} onPress={followsCase ? openDetails : openEditor} />
          )}
          <Button
            label={t('export')}
            icon="share-outline"
            variant={needsFilling || needsUpdate ? 'text' : 'primary'}
            isLoading={isExporting}
            onPress={() => exportLetter('pdf')}
          />
        </>
      }
    >
      {kind === 'ombudsman' && !sentOn && !canReferToOmbudsman(file, today) && (
        <Banner title={t('tooEarlyTitle')} message={t('tooEarlyMessage')} />
      )}
      {isOutdated && (
        <Banner
          tone="warning"
          title={t('outdatedTitle')}
          message={t('outdatedMessage')}
          action={needsUpdate ? undefined : { label: t('update'), onPress: rebuildLetter }}
        />
      )}
      {needsFilling && (
        <Banner
          tone="warning"
          title={t('blanksTitle', { count: blanks.length })}
          message={t('blanksMessage')}
        />
      )}
      <RowGroup>
        {isStored && (
          <Row
            icon={sentOn ? 'checkmark-outline' : 'paper-plane-outline'}
            tone={sentOn ? 'success' : 'primary'}
            title={sentOn ? t('sentOn', { date: formatLongDate(sentOn) }) : t('markSent')}
            arrow="chevron"
            onPress={() => navigation.navigate('ScamLetterSent', { caseId, kind })}
          />
        )}
        {followsCase && !needsFilling && (
          <Row
            icon="reader-outline"
            title={t('changeDetails')}
            arrow="chevron"
            onPress={openDetails}
          />
        )}
      </RowGroup>
      <Stack direction="row" gap="sm" wrap>
        {actions.map((action) => (
          <View key={action.label} style={styles.action}>
            <Button {...action} variant="tinted" isCompact />
          </View>
        ))}
      </Stack>
      <LetterPreview body={body} />
      {isStored && (
        <DeleteButton
          label={t('delete')}
          message={t('deleteMessage')}
          onDelete={() => deleteLetter(database, letter)}
        />
      )}
    </Screen>
  );
}

export function LetterScreen({ route, file }: CaseScreenProps<'ScamLetter'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'letters' });
  const { scamCase } = file;
  // An answer given on this screen can change which letter fits the case.
  const kind = listLetterKinds(file).includes(route.params.kind)
    ? route.params.kind
    : listBankLetterKinds(scamCase)[0];
  const questionId = findUnansweredQuestion(scamCase);

  if (questionId && !findLetter(file, kind)) {
    return (
      <Screen title={t('questionTitle')}>
        <Text color="textSecondary">{t('questionIntro')}</Text>
        <QuestionCard file={file} questionId={questionId} />
      </Screen>
    );
  }
  return <LetterBuilder file={file} kind={kind} />;
}

const styles = StyleSheet.create({ action: { flexGrow: 1 } });
