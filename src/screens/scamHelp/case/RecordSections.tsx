import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../../components/Icon';
import { Pill } from '../../../components/Pill';
import { Row } from '../../../components/Row';
import { RowGroup } from '../../../components/RowGroup';
import { Section } from '../../../components/Section';
import { Text } from '../../../components/Text';
import { REPLY_LABELS } from '../../../content/scamHelp/labels';
import { LETTER_TITLES } from '../../../content/scamHelp/letters/kinds';
import { formatAmount } from '../../../features/scamHelp/amount';
import { formatCallTime } from '../../../features/scamHelp/callTime';
import { useCalls } from '../../../features/scamHelp/hooks';
import { findLetter, listLetterKinds } from '../../../features/scamHelp/letters';
import type { CaseFile, Letter } from '../../../features/scamHelp/records';
import { formatShortDate } from '../../../format/calendarDate';

/** The rest of the calls are in the timeline's virtualised list. */
const RECENT_CALL_COUNT = 3;
const NOTES_PREVIEW_LINE_COUNT = 4;

interface LogSectionProps {
  log: 'calls' | 'replies';
  emptyIcon: IconName;
  isEmpty: boolean;
  onAdd: () => void;
  children: ReactNode;
}

function LogSection({ log, emptyIcon, isEmpty, onAdd, children }: LogSectionProps) {
  const { t } = useTranslation('scamHelp');
  return (
    <Section
      title={t(`${log}.title`)}
      action={{ label: t(`${log}.add`), arrow: 'chevron', onPress: onAdd }}
    >
      <RowGroup>
        {isEmpty ? (
          <Row
            icon={emptyIcon}
            tone="neutral"
            title={t(`${log}.emptyTitle`)}
            subtitle={t(`${log}.emptyMessage`)}
          />
        ) : (
          children
        )}
      </RowGroup>
    </Section>
  );
}

export function NotesSection({ file: { scamCase } }: { file: CaseFile }) {
  const { t } = useTranslation('scamHelp');
  const navigation = useNavigation();
  const { id: caseId, notes } = scamCase;
  return (
    <Section title={t('details.sections.events')}>
      <RowGroup>
        <Row
          icon="chatbox-ellipses-outline"
          title={t(notes ? 'case.notes' : 'case.addNotes')}
          subtitle={notes ? undefined : t('case.addNotesHint')}
          arrow="chevron"
          onPress={() => navigation.navigate('ScamCaseSection', { caseId, section: 'events' })}
        >
          {notes ? <Text numberOfLines={NOTES_PREVIEW_LINE_COUNT}>{notes}</Text> : null}
        </Row>
      </RowGroup>
    </Section>
  );
}

export function CallsSection({ caseId }: { caseId: string }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'calls' });
  const navigation = useNavigation();
  const calls = useCalls(caseId);
  return (
    <LogSection
      log="calls"
      emptyIcon="call-outline"
      isEmpty={calls.length === 0}
      onAdd={() => navigation.navigate('ScamCall', { caseId })}
    >
      {calls.slice(0, RECENT_CALL_COUNT).map(({ id, contactName, calledAt, reference }) => (
        <Row
          key={id}
          icon="call-outline"
          title={contactName}
          subtitle={formatCallTime(calledAt) + (reference && ` · ${t('reference', { reference })}`)}
          arrow="chevron"
          onPress={() => navigation.navigate('ScamCall', { caseId, callId: id })}
        />
      ))}
      {calls.length > RECENT_CALL_COUNT && (
        <Row
          title={t('seeAll', { count: calls.length })}
          titleColor="primary"
          arrow="chevron"
          onPress={() => navigation.navigate('ScamTimeline', { caseId, filter: 'calls' })}
        />
      )}
    </LogSection>
  );
}

export function RepliesSection({ file }: { file: CaseFile }) {
  const navigation = useNavigation();
  const { id: caseId, replies } = file.scamCase;
  return (
    <LogSection
      log="replies"
      emptyIcon="mail-outline"
      isEmpty={replies.length === 0}
      onAdd={() => navigation.navigate('ScamReply', { caseId })}
    >
      {[...replies].reverse().map(({ id, kind, repliedOn, refundedPence }) => (
        <Row
          key={id}
          icon="mail-open-outline"
          title={REPLY_LABELS[kind]}
          subtitle={
            formatShortDate(repliedOn) + (refundedPence ? ` · ${formatAmount(refundedPence)}` : '')
          }
          arrow="chevron"
          onPress={() => navigation.navigate('ScamReply', { caseId, replyId: id })}
        />
      ))}
    </LogSection>
  );
}

export function LettersSection({ file }: { file: CaseFile }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'letters' });
  const navigation = useNavigation();

  const kinds = listLetterKinds(file);
  if (kinds.length === 0) {
    return null;
  }

  function describeStatus(letter: Letter | undefined): string {
    if (letter?.sentOn) {
      return t('sentOn', { date: formatShortDate(letter.sentOn) });
    }
    if (letter?.firstExportedOn) {
      return t('exportedOn', { date: formatShortDate(letter.firstExportedOn) });
    }
    return t(letter ? 'draft' : 'notStarted');
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        {kinds.map((kind) => {
          const letter = findLetter(file, kind);
          return (
            <Row
              key={kind}
              icon="document-text-outline"
              title={LETTER_TITLES[kind]}
              subtitle={describeStatus(letter)}
              trailing={letter?.sentOn && <Pill label={t('sent')} tone="success" />}
              arrow="chevron"
              onPress={() => navigation.navigate('ScamLetter', { caseId: file.scamCase.id, kind })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
