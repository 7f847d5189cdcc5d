import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { findNextDeadline } from '../../features/scamHelp/deadlines';
import { useCaseFiles, useToday } from '../../features/scamHelp/hooks';
import { DeadlineRow } from './shared/DeadlineRow';

/** Home's view of the most pressing deadline. It draws nothing while none is running. */
export function NextDeadlineSection() {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  const deadline = findNextDeadline(useCaseFiles(), useToday());
  if (!deadline) {
    return null;
  }
  return (
    <Section title={t('deadlines.next')}>
      <RowGroup>
        <DeadlineRow
          deadline={deadline}
          onPress={() => navigation.navigate('ScamCase', { caseId: deadline.caseId })}
        />
      </RowGroup>
    </Section>
  );
}
