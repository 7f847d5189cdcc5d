import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { listDeadlines } from '../../../features/scamHelp/deadlines';
import { useToday } from '../../../features/scamHelp/hooks';
import type { CaseFile } from '../../../features/scamHelp/records';
import { DeadlineRow } from './DeadlineRow';
import { ReminderNotice } from './ReminderNotice';

export function DeadlinesSection({ file }: { file: CaseFile }) {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  const deadlines = listDeadlines(file, useToday()).filter(({ isDone }) => !isDone);

  if (deadlines.length === 0) {
    return (
      <Section title={t('deadlines.title')}>
        <Card>
          <Text color="textSecondary">{t('deadlines.none')}</Text>
        </Card>
      </Section>
    );
  }
  return (
    <Section title={t('deadlines.title')}>
      <RowGroup>
        {deadlines.map((deadline) => (
          <DeadlineRow
            key={deadline.ruleId}
            deadline={deadline}
            onPress={() =>
              navigation.navigate('ScamDeadline', {
                caseId: deadline.caseId,
                ruleId: deadline.ruleId,
              })
            }
          />
        ))}
      </RowGroup>
      <ReminderNotice>
        <Text variant="secondary">{t('reminders.schedule')}</Text>
      </ReminderNotice>
    </Section>
  );
}
