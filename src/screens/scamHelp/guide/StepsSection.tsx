import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleStep } from '../../../components/CollapsibleStep';
import { useDialog } from '../../../components/DialogProvider';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import type { GuideStep, Situation } from '../../../content/scamHelp/guideSteps';
import type { Region } from '../../../content/scamHelp/regions';
import { RIGHTS_TOPICS } from '../../../content/scamHelp/rights';
import { listContacts, listGuideSteps, listRightsTopicIds } from '../../../features/scamHelp/guide';
import type { Incident } from '../../../features/scamHelp/records';
import { setStepCompleted, startIncident } from '../../../features/scamHelp/writes';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { ContactRows } from '../shared/ContactRows';

interface StepBodyProps {
  step: GuideStep;
  situations: readonly Situation[];
  region: Region | null;
}

function StepBody({ step, situations, region }: StepBodyProps) {
  const navigation = useNavigation();
  return (
    <>
      {step.paragraphs.map((paragraph) => (
        <Text key={paragraph}>{paragraph}</Text>
      ))}
      <ContactRows contacts={listContacts(step.contactIds ?? [], region)} />
      <RowGroup>
        {step.hasRightsTopics &&
          listRightsTopicIds(situations).map((topicId) => (
            <Row
              key={topicId}
              title={RIGHTS_TOPICS[topicId].title}
              arrow="chevron"
              onPress={() => navigation.navigate('ScamRights', { topicId })}
            />
          ))}
      </RowGroup>
    </>
  );
}

interface StepsSectionProps {
  incident: Incident;
  region: Region | null;
  /** The case of `incident`, if it has one. */
  caseId: string | undefined;
}

export function StepsSection({ incident, region, caseId }: StepsSectionProps) {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  const database = useDatabase();
  const { clock } = useServices();
  const dialog = useDialog();
  const showError = useShowError();
  const [expandedStepId, setExpandedStepId] = useState<string | null>(null);

  const { situations, personName, completedStepIds } = incident;
  const steps = listGuideSteps(situations, region);
  const doneCount = steps.filter(({ id }) => completedStepIds.includes(id)).length;
  const answers = situations.map((situation) => t(`situations.${situation}`));
  const hasStarted = doneCount > 0 || situations.length > 0 || caseId !== undefined;

  async function restartGuide(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('guide.restartTitle'),
      message: t('guide.restartMessage'),
      confirmLabel: t('guide.restartConfirm'),
    });
    if (isConfirmed) {
      await startIncident(database, incident, clock.getNow());
    }
  }

  return (
    <Section
      title={personName ? t('guide.stepsFor', { personName }) : t('guide.steps')}
      detail={t('guide.progress', { doneCount, stepCount: steps.length })}
    >
      <RowGroup>
        <Row
          icon="options-outline"
          title={t('guide.tailor')}
          subtitle={
            answers.length > 0
              ? [...answers, ...(region ? [t(`regions.${region}`)] : [])].join(' · ')
              : t('guide.tailorHint')
          }
          arrow="chevron"
          onPress={() => navigation.navigate('ScamIncident', { incidentId: incident.id })}
        />
        {steps.map((step) => (
          <CollapsibleStep
            key={step.id}
            title={step.title}
            subtitle={region ? undefined : step.regionLabel}
            isExpanded={step.id === expandedStepId}
            onExpandedChange={(isExpanded) => setExpandedStepId(isExpanded ? step.id : null)}
            tick={{
              isDone: completedStepIds.includes(step.id),
              onToggle: (isDone) =>
                setStepCompleted(database, incident, step.id, isDone).catch(showError),
            }}
          >
            <StepBody step={step} situations={situations} region={region} />
          </CollapsibleStep>
        ))}
        <Row
          icon="document-text-outline"
          title={t(caseId ? 'guide.openCase' : 'guide.startCase')}
          subtitle={caseId ? undefined : t('guide.startCaseHint')}
          arrow="chevron"
          onPress={() =>
            caseId
              ? navigation.navigate('ScamCase', { caseId })
              : navigation.navigate('ScamCaseNew')
          }
        />
      </RowGroup>
      {hasStarted && (
        <TextLink
          label={t('guide.restart')}
          align="center"
          onPress={() => restartGuide().catch(showError)}
        />
      )}
    </Section>
  );
}
