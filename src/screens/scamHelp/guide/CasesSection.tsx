import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { DEADLINE_RULES } from '../../../content/scamHelp/deadlineRules';
import {
  formatCaseName,
  getLastPaymentDate,
  isCaseClosed,
  isRefunded,
} from '../../../features/scamHelp/caseFacts';
import { findNextDeadline } from '../../../features/scamHelp/deadlines';
import { useToday } from '../../../features/scamHelp/hooks';
import type { CaseFile } from '../../../features/scamHelp/records';
import { formatLongDate, formatShortDate } from '../../../format/calendarDate';

function CaseRow({ file }: { file: CaseFile }) {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  const { scamCase, personName } = file;
  const deadline = findNextDeadline([file], useToday());
  const isClosed = isCaseClosed(scamCase);
  return (
    <Row
      icon={isClosed ? 'checkmark-outline' : 'folder-open-outline'}
      tone={isClosed ? 'success' : 'primary'}
      title={formatCaseName(scamCase)}
      subtitle={[personName, formatLongDate(getLastPaymentDate(scamCase))]
        .filter(Boolean)
        .join(' · ')}
      arrow="chevron"
      onPress={() => navigation.navigate('ScamCase', { caseId: scamCase.id })}
    >
      {deadline && (
        <Text variant="label" color="primary">
          {`${DEADLINE_RULES[deadline.ruleId].title}: ${formatShortDate(deadline.dueOn)}`}
        </Text>
      )}
      {isClosed && (
        <Text variant="label" color="success">
          {t(isRefunded(scamCase) ? 'case.refunded' : 'case.closed')}
        </Text>
      )}
    </Row>
  );
}

export function CasesSection({ files }: { files: readonly CaseFile[] }) {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  return (
    <Section
      title={t('guide.cases')}
      action={{
        label: t('guide.addCase'),
        arrow: 'chevron',
        onPress: () => navigation.navigate('ScamCaseNew'),
      }}
    >
      <RowGroup>
        {files.map((file) => (
          <CaseRow key={file.scamCase.id} file={file} />
        ))}
      </RowGroup>
    </Section>
  );
}
