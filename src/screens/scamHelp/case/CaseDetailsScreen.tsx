import { useTranslation } from 'react-i18next';
import { ChoiceField } from '../../../components/ChoiceField';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Screen } from '../../../components/Screen';
import { Section } from '../../../components/Section';
import { formatCaseName, hasLoss } from '../../../features/scamHelp/caseFacts';
import { listDetailFields } from '../../../features/scamHelp/detailsForm';
import { listQuestions } from '../../../features/scamHelp/rights';
import { useQuestion, type QuestionProps } from '../shared/QuestionCard';
import type { CaseScreenProps } from '../shared/withCaseFile';

const SECTIONS = [
  { section: 'events', icon: 'chatbox-ellipses-outline' },
  { section: 'purchase', icon: 'pricetag-outline' },
  { section: 'progress', icon: 'calendar-outline' },
  { section: 'writer', icon: 'home-outline' },
] as const;

function AnswerField({ file, questionId }: QuestionProps) {
  const { label, options, onChange } = useQuestion({ file, questionId });
  return (
    <ChoiceField
      label={label}
      options={options}
      value={file.scamCase[questionId]}
      onChange={onChange}
    />
  );
}

export function CaseDetailsScreen({ navigation, file }: CaseScreenProps<'ScamCaseDetails'>) {
  const { t } = useTranslation('scamHelp');
  const { scamCase, personName, region } = file;
  const caseId = scamCase.id;
  return (
    <Screen title={t('details.title')}>
      <RowGroup>
        <Row
          icon="card-outline"
          title={t('caseForm.editTitle')}
          subtitle={formatCaseName(scamCase)}
          arrow="chevron"
          onPress={() => navigation.navigate('ScamCaseEdit', { caseId })}
        />
        {SECTIONS.filter(({ section }) => listDetailFields(section, scamCase).length > 0).map(
          ({ section, icon }) => (
            <Row
              key={section}
              icon={icon}
              title={t(`details.sections.${section}`)}
              subtitle={hasLoss(scamCase) ? t(`details.sectionHints.${section}`) : undefined}
              arrow="chevron"
              onPress={() => navigation.navigate('ScamCaseSection', { caseId, section })}
            />
          ),
        )}
        <Row
          icon="person-outline"
          title={t('details.person')}
          subtitle={
            (personName || t('incident.persons.me')) +
            (region ? ` · ${t(`regions.${region}`)}` : '')
          }
          arrow="chevron"
          onPress={() => navigation.navigate('ScamIncident', { incidentId: scamCase.incidentId })}
        />
      </RowGroup>
      {hasLoss(scamCase) && (
        <Section title={t('details.answers')}>
          {listQuestions(scamCase).map((questionId) => (
            <AnswerField key={questionId} file={file} questionId={questionId} />
          ))}
        </Section>
      )}
    </Screen>
  );
}
