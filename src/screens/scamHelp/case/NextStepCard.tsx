import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CONTACTS } from '../../../content/scamHelp/contacts';
import { useToday } from '../../../features/scamHelp/hooks';
import type { Escalation, NextStep } from '../../../features/scamHelp/nextStep';
import type { CaseFile } from '../../../features/scamHelp/records';
import { listBankLetterKinds } from '../../../features/scamHelp/rights';
import { formatLongDate } from '../../../format/calendarDate';
import { useLinks } from '../../shared/useLinks';
import { PromptCard } from '../shared/PromptCard';

export function NextStepCard({ file: { scamCase }, step }: { file: CaseFile; step: NextStep }) {
  const { t } = useTranslation(['scamHelp', 'common']);
  const navigation = useNavigation();
  const { callNumber } = useLinks();
  const today = useToday();
  const caseId = scamCase.id;
  const escalation = step.kind === 'recordReply' ? step.escalation : null;

  function openAction(action: Escalation | 'writeToBank'): void {
    if (action === 'chase') {
      return navigation.navigate('ScamCall', { caseId });
    }
    const kind = action === 'refer' ? 'ombudsman' : listBankLetterKinds(scamCase)[0];
    navigation.navigate('ScamLetter', { caseId, kind });
  }

  function openStep(): void {
    switch (step.kind) {
      case 'tellBank':
      case 'openDispute':
        return navigation.navigate('ScamCaseSection', { caseId, section: 'report' });
      case 'recordReply':
        return navigation.navigate('ScamReply', { caseId });
      case 'confirmSent':
        return navigation.navigate('ScamLetterSent', { caseId, kind: step.letter.kind });
      default:
        return openAction(step.kind);
    }
  }

  function getMessage(): string {
    if (step.kind !== 'recordReply') {
      return t(`nextStep.${step.kind}.message`);
    }
    const { dueOn } = step.deadline;
    return dueOn === today
      ? t('nextStep.recordReply.messageToday')
      : t('nextStep.recordReply.message', { date: formatLongDate(dueOn) });
  }

  return (
    <PromptCard
      eyebrow={t('nextStep.eyebrow')}
      title={
        step.kind === 'recordReply' && scamCase.replies.length > 0
          ? t('nextStep.recordReply.titleAgain')
          : t(`nextStep.${step.kind}.title`)
      }
      message={getMessage()}
    >
      <Button label={t(`nextStep.${step.kind}.action`)} isCompact onPress={openStep} />
      {escalation && (
        <Button
          label={t(`nextStep.recordReply.${escalation}`)}
          variant="tinted"
          isCompact
          onPress={() => openAction(escalation)}
        />
      )}
      {step.kind === 'tellBank' && (
        <Button
          label={t('nextStep.tellBank.call', { phoneNumber: CONTACTS.bank.address })}
          icon="call-outline"
          variant="tinted"
          isCompact
          onPress={() => callNumber(CONTACTS.bank.address)}
        />
      )}
    </PromptCard>
  );
}
