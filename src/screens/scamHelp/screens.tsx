import { Stack, Tab } from '../../routes/navigators';
import { CallScreen } from './case/CallScreen';
import { CaseDetailsScreen } from './case/CaseDetailsScreen';
import { EditCaseScreen, NewCaseScreen } from './case/CaseFormScreens';
import { CaseScreen } from './case/CaseScreen';
import { CaseSectionScreen } from './case/CaseSectionScreen';
import { DeadlineScreen } from './case/DeadlineScreen';
import { ReplyScreen } from './case/ReplyScreen';
import { TimelineScreen } from './case/TimelineScreen';
import { IncidentScreen } from './guide/IncidentScreen';
import { CaseRightsScreen, RightsTopicScreen } from './guide/RightsScreens';
import { ScamHelpScreen } from './guide/ScamHelpScreen';
import { LetterEditScreen } from './letters/LetterEditScreen';
import { LetterScreen } from './letters/LetterScreen';
import { LetterSentScreen } from './letters/LetterSentScreen';
import { withCaseFile } from './shared/withCaseFile';

export const scamHelpTab = <Tab.Screen name="ScamHelp" component={ScamHelpScreen} />;

export const scamHelpScreens = (
  <>
    <Stack.Screen name="ScamIncident" component={IncidentScreen} />
    <Stack.Screen name="ScamRights" component={RightsTopicScreen} />
    <Stack.Screen name="ScamCaseNew" component={NewCaseScreen} />
    <Stack.Screen name="ScamCase" component={withCaseFile(CaseScreen)} />
    <Stack.Screen name="ScamCaseEdit" component={withCaseFile(EditCaseScreen)} />
    <Stack.Screen name="ScamCaseDetails" component={withCaseFile(CaseDetailsScreen)} />
    <Stack.Screen name="ScamCaseSection" component={withCaseFile(CaseSectionScreen)} />
    <Stack.Screen name="ScamCaseRights" component={withCaseFile(CaseRightsScreen)} />
    <Stack.Screen name="ScamCall" component={withCaseFile(CallScreen)} />
    <Stack.Screen name="ScamReply" component={withCaseFile(ReplyScreen)} />
    <Stack.Screen name="ScamTimeline" component={withCaseFile(TimelineScreen)} />
    <Stack.Screen name="ScamDeadline" component={withCaseFile(DeadlineScreen)} />
    <Stack.Screen name="ScamLetter" component={withCaseFile(LetterScreen)} />
    <Stack.Screen name="ScamLetterEdit" component={withCaseFile(LetterEditScreen)} />
    <Stack.Screen name="ScamLetterSent" component={withCaseFile(LetterSentScreen)} />
  </>
);
