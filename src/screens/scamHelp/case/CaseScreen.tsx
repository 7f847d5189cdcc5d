import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { useDialog } from '../../../components/DialogProvider';
import { IconButton } from '../../../components/IconButton';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import {
  formatCaseName,
  getClockStarts,
  getConfirmedDate,
  hasLoss,
  isCaseClosed,
  isRefunded,
} from '../../../features/scamHelp/caseFacts';
import { listDetailFields } from '../../../features/scamHelp/detailsForm';
import { useIncident, useToday } from '../../../features/scamHelp/hooks';
import { getNextStep } from '../../../features/scamHelp/nextStep';
import { findUnansweredQuestion } from '../../../features/scamHelp/rights';
import { deleteCase, updateCase, updateIncident } from '../../../features/scamHelp/writes';
import { formatLongDate } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { DeadlinesSection } from '../shared/DeadlinesSection';
import { DeleteButton } from '../shared/DeleteButton';
import { QuestionCard } from '../shared/QuestionCard';
import type { CaseScreenProps } from '../shared/withCaseFile';
import { CaseHero } from './CaseHero';
import { ExportCaseButton } from './ExportCaseButton';
import { NextStepCard } from './NextStepCard';
import { CallsSection, LettersSection, NotesSection, RepliesSection } from './RecordSections';

export function CaseScreen({ navigation, file }: CaseScreenProps<'ScamCase'>) {
  const { t } = useTranslation('scamHelp');
  const { scamCase, personName } = file;
  const caseId = scamCase.id;
  const database = useDatabase();
  const { clock } = useServices();
  const dialog = useDialog();
  const showError = useShowError();
  const incident = useIncident(scamCase.incidentId);
  const isClaim = hasLoss(scamCase);
  const isClosed = isCaseClosed(scamCase);
  const questionId = isClosed ? null : findUnansweredQuestion(scamCase);
  const referredOn = getConfirmedDate(getClockStarts(file).referral);
  const nextStep = getNextStep(file, useToday());

  async function openSteps(): Promise<void> {
    await updateIncident(database, incident, { openedAt: clock.getNow().toISOString() });
    navigation.popTo('Tabs', { screen: 'ScamHelp' });
  }

  async function closeCase(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('case.closeTitle'),
      message: t('case.closeMessage'),
      confirmLabel: t('case.closeConfirm'),
    });
    if (isConfirmed) {
      await updateCase(database, caseId, { isClosedByUser: true });
    }
  }

  return (
    <Screen
      title={personName ? t('case.titleFor', { personName }) : t('case.title')}
      action={
        <IconButton
          icon="create-outline"
          label={t('case.edit')}
          onPress={() => navigation.navigate('ScamCaseDetails', { caseId })}
        />
      }
    >
      <CaseHero scamCase={scamCase} />
      {isRefunded(scamCase) && (
        <Banner
          tone="success"
          title={t('case.refundedTitle')}
          message={t('case.refundedMessage')}
        />
      )}
      {scamCase.isClosedByUser && (
        <Banner
          tone="neutral"
          title={t('case.closedTitle')}
          message={t('case.closedMessage')}
          action={{
            label: t('case.reopen'),
            onPress: () => updateCase(database, caseId, { isClosedByUser: false }).catch(showError),
          }}
        />
      )}
      {!isClosed && referredOn && (
        <Banner
          title={t('case.referredTitle')}
          message={t('case.referredMessage', { date: formatLongDate(referredOn) })}
        />
      )}
      {nextStep && <NextStepCard file={file} step={nextStep} />}
      {questionId && <QuestionCard file={file} questionId={questionId} />}
      {isClaim && !isClosed && <DeadlinesSection file={file} />}
      {!isClaim && <NotesSection file={file} />}
      <CallsSection caseId={caseId} />
      {isClaim && <RepliesSection file={file} />}
      <LettersSection file={file} />
      <Section title={t('case.more')}>
        <RowGroup>
          {isClaim ? (
            <Row
              icon="scale-outline"
              title={t('rights.title')}
              subtitle={t('rights.hint')}
              arrow="chevron"
              onPress={() => navigation.navigate('ScamCaseRights', { caseId })}
            />
          ) : (
            <Row
              icon="card-outline"
              title={t('case.addLoss')}
              subtitle={t('case.addLossHint')}
              arrow="chevron"
              onPress={() => navigation.navigate('ScamCaseEdit', { caseId })}
            />
          )}
          {listDetailFields('purchase', scamCase).length > 0 && (
            <Row
              icon="pricetag-outline"
              title={t('details.sections.purchase')}
              subtitle={t('details.sectionHints.purchase')}
              arrow="chevron"
              onPress={() =>
                navigation.navigate('ScamCaseSection', { caseId, section: 'purchase' })
              }
            />
          )}
          <Row
            icon="reader-outline"
            title={t('details.title')}
            subtitle={t('details.hint')}
            arrow="chevron"
            onPress={() => navigation.navigate('ScamCaseDetails', { caseId })}
          />
          <Row
            icon="time-outline"
            title={t('timeline.title')}
            subtitle={t('timeline.hint')}
            arrow="chevron"
            onPress={() => navigation.navigate('ScamTimeline', { caseId, filter: 'all' })}
          />
          <Row
            icon="list-outline"
            title={t('case.steps')}
            arrow="chevron"
            onPress={() => openSteps().catch(showError)}
          />
        </RowGroup>
      </Section>
      <ExportCaseButton file={file} />
      {isClaim && !isClosed && (
        <Button
          label={t('case.close')}
          variant="text"
          onPress={() => closeCase().catch(showError)}
        />
      )}
      <DeleteButton
        label={t('case.delete')}
        message={t('case.deleteMessage', { caseName: formatCaseName(scamCase) })}
        onDelete={() => deleteCase(database, scamCase)}
      />
    </Screen>
  );
}
