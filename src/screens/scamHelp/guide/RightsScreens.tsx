import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { OMBUDSMAN_CONTACT_IDS } from '../../../content/scamHelp/contacts';
import { RIGHTS_FACTS, RIGHTS_TOPICS, type RightsFactId } from '../../../content/scamHelp/rights';
import { listContacts } from '../../../features/scamHelp/guide';
import { findUnansweredQuestion, listCaseRights } from '../../../features/scamHelp/rights';
import type { ScreenProps } from '../../../routes/navigators';
import { ContactRows } from '../shared/ContactRows';
import { Disclaimer } from '../shared/Disclaimer';
import { QuestionCard } from '../shared/QuestionCard';
import type { CaseScreenProps } from '../shared/withCaseFile';

function FactCards({ factIds }: { factIds: readonly RightsFactId[] }) {
  return factIds.map((factId) => (
    <Card key={factId}>
      <Stack gap="xs">
        <Text role="heading" variant="section" color="primary">
          {RIGHTS_FACTS[factId].title}
        </Text>
        <Text>{RIGHTS_FACTS[factId].text}</Text>
      </Stack>
    </Card>
  ));
}

export function RightsTopicScreen({ route }: ScreenProps<'ScamRights'>) {
  const { title, factIds, contactIds = [] } = RIGHTS_TOPICS[route.params.topicId];
  return (
    <Screen title={title}>
      <FactCards factIds={factIds} />
      <ContactRows contacts={listContacts(contactIds, null)} />
      <Disclaimer />
    </Screen>
  );
}

export function CaseRightsScreen({ file }: CaseScreenProps<'ScamCaseRights'>) {
  const { scamCase } = file;
  const { t } = useTranslation('scamHelp');
  const questionId = findUnansweredQuestion(scamCase);
  return (
    <Screen title={t('rights.title')}>
      {questionId && <QuestionCard file={file} questionId={questionId} />}
      <FactCards factIds={listCaseRights(scamCase)} />
      <ContactRows contacts={listContacts(OMBUDSMAN_CONTACT_IDS, null)} />
      <Disclaimer />
    </Screen>
  );
}
