import type { DeadlineRuleId } from '../content/scamHelp/deadlineRules';
import type { LetterKind } from '../content/scamHelp/letters/kinds';
import type { RightsTopicId } from '../content/scamHelp/rights';
import type { DetailSection } from '../features/scamHelp/detailsForm';

type CaseParams = { caseId: string };
type LetterParams = CaseParams & { kind: LetterKind };

export type ScamHelpRoutes = {
  ScamIncident: { incidentId: string };
  ScamRights: { topicId: RightsTopicId };
  ScamCaseNew: undefined;
  ScamCase: CaseParams;
  ScamCaseEdit: CaseParams;
  ScamCaseDetails: CaseParams;
  ScamCaseSection: CaseParams & { section: DetailSection };
  ScamCaseRights: CaseParams;
  ScamCall: CaseParams & { callId?: string };
  ScamReply: CaseParams & { replyId?: string };
  ScamTimeline: CaseParams & { filter: 'all' | 'calls' };
  ScamDeadline: CaseParams & { ruleId: DeadlineRuleId };
  ScamLetter: LetterParams;
  ScamLetterEdit: LetterParams;
  ScamLetterSent: LetterParams;
};
