import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Schemas } from '../../api/types';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StepNumber } from '../../components/StepList';
import { TickRow } from '../../components/TickRow';
import { getAdvice, getBreachOrigin, type Advice } from '../../features/breaches/advice';
import type { AlertDetail } from '../../features/breaches/alerts';
import { responsePackCollection, saveAdviceCompletion } from '../../features/breaches/responsePack';
import { useProfiles } from '../../features/profiles/useProfiles';
import { useDatabase, useRecord } from '../../storage/hooks';
import { useShowError } from '../shared/errorViews';

/** The advice that everyone gets, with or without a plan. */
export function AdviceList({ breach }: { breach: Schemas['Breach'] }) {
  const { t } = useTranslation('breaches');
  return (
    <Section title={t('alert.advice')}>
      <RowGroup>
        {getAdvice(breach).map(({ id, title, summary }, index) => (
          <Row
            key={id}
            leading={<StepNumber number={index + 1} />}
            title={title}
            subtitle={summary}
          />
        ))}
      </RowGroup>
    </Section>
  );
}

/** The same advice for a plan: as a checklist, with a guide for each step and a letter. */
export function ResponsePack({ alert }: { alert: AlertDetail }) {
  const { t } = useTranslation('breaches', { keyPrefix: 'alert' });
  const navigation = useNavigation();
  const database = useDatabase();
  const showError = useShowError();
  const profileId = useProfiles().find(
    ({ registration }) => registration?.id === alert.profile.id,
  )?.id;
  const doneIds = useRecord(responsePackCollection, alert.id)?.doneAdviceIds ?? [];
  const steps = getAdvice(alert.breach);
  const doneCount = steps.filter(({ id }) => doneIds.includes(id)).length;

  function openGuide({ guideId }: Advice): void {
    if (guideId === 'identityKit') {
      navigation.navigate('IdentityKit', profileId === undefined ? undefined : { profileId });
    } else {
      navigation.navigate('ActionGuide', { guideId, profileId });
    }
  }

  return (
    <Section title={t('advice')} detail={t('progress', { doneCount, stepCount: steps.length })}>
      <RowGroup>
        {steps.map((step) => (
          <TickRow
            key={step.id}
            title={step.title}
            subtitle={step.summary}
            isDone={doneIds.includes(step.id)}
            onToggle={(isDone) =>
              saveAdviceCompletion(database, alert, step.id, isDone).catch(showError)
            }
            onPress={() => openGuide(step)}
          />
        ))}
      </RowGroup>
      {getBreachOrigin(alert.breach) === 'site' && (
        <RowGroup>
          <Row
            icon="document-text-outline"
            title={t('letter')}
            subtitle={t('letterDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('AccessRequest', { alertId: alert.id })}
          />
        </RowGroup>
      )}
    </Section>
  );
}
