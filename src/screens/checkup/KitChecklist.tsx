import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { CollapsibleStep } from '../../components/CollapsibleStep';
import { HeroCard } from '../../components/HeroCard';
import { ProgressBar } from '../../components/ProgressBar';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import {
  KIT_SITUATIONS,
  KIT_SOURCE_IDS,
  KIT_STEP_IDS,
  KIT_STEPS,
  type KitEntry,
  type KitStepId,
} from '../../content/checkup/identityKit';
import { kitCompletionCollection } from '../../features/checkup/collections';
import { saveKitCompletion } from '../../features/checkup/storage';
import { useProfileRecords } from '../../features/checkup/useProfileRecords';
import { formatTimestampDate } from '../../format/calendarDate';
import { useServices } from '../../platform/ServicesContext';
import { useDatabase } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';
import { GuideLinkButton } from './GuideLinkButton';
import { SourceList } from './SourceList';

export function KitChecklist({ profileId }: { profileId: string }) {
  const { t } = useTranslation('checkup');
  const { clock } = useServices();
  const database = useDatabase();
  const showError = useShowError();
  const completions = useProfileRecords(kitCompletionCollection, profileId);
  const doneTimes = new Map(completions.map(({ stepId, doneAt }) => [stepId, doneAt]));
  const [expandedEntry, setExpandedEntry] = useState<KitEntry>();
  const progress = t('progress', { doneCount: doneTimes.size, total: KIT_STEP_IDS.length });

  function setStepDone(stepId: KitStepId, isDone: boolean): void {
    saveKitCompletion(database, profileId, stepId, isDone ? clock.getNow() : null).catch(showError);
  }

  function renderEntry(entry: KitEntry, stepId?: KitStepId) {
    const doneAt = stepId && doneTimes.get(stepId);
    return (
      <CollapsibleStep
        key={entry.title}
        title={entry.title}
        subtitle={doneAt ? t('kit.doneOn', { date: formatTimestampDate(doneAt) }) : entry.price}
        tick={
          stepId && { isDone: Boolean(doneAt), onToggle: (isDone) => setStepDone(stepId, isDone) }
        }
        isExpanded={entry === expandedEntry}
        onExpandedChange={(isExpanded) => setExpandedEntry(isExpanded ? entry : undefined)}
      >
        <Text>{entry.text}</Text>
        {entry.disclosure ? <Banner tone="neutral" message={entry.disclosure} /> : null}
        {entry.link && <GuideLinkButton link={entry.link} profileId={profileId} />}
      </CollapsibleStep>
    );
  }

  return (
    <>
      <HeroCard>
        <Stack gap="xs">
          <Text role="heading" variant="title">
            {t('kit.heading')}
          </Text>
          <Text variant="secondary">{t('kit.introduction')}</Text>
        </Stack>
        <ProgressBar
          label={progress}
          value={doneTimes.size}
          max={KIT_STEP_IDS.length}
          isSegmented
        />
      </HeroCard>
      <Section title={t('kit.steps')} detail={progress}>
        <RowGroup>{KIT_STEP_IDS.map((stepId) => renderEntry(KIT_STEPS[stepId], stepId))}</RowGroup>
      </Section>
      <Section title={t('kit.situations')}>
        <RowGroup>{KIT_SITUATIONS.map((entry) => renderEntry(entry))}</RowGroup>
      </Section>
      <SourceList sourceIds={KIT_SOURCE_IDS} />
    </>
  );
}
