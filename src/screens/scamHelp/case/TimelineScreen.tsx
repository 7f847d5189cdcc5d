import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import type { IconName } from '../../../components/Icon';
import { ListScreen } from '../../../components/ListScreen';
import { Row } from '../../../components/Row';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Text } from '../../../components/Text';
import { useCalls } from '../../../features/scamHelp/hooks';
import {
  buildTimeline,
  formatEventTime,
  type TimelineEvent,
} from '../../../features/scamHelp/timeline';
import type { Tone } from '../../../theme/themes';
import type { CaseScreenProps } from '../shared/withCaseFile';
import { ExportCaseButton } from './ExportCaseButton';

const FILTERS = ['all', 'calls'] as const;

const EVENT_TILES: Record<TimelineEvent['type'], { icon: IconName; tone: Tone }> = {
  scam: { icon: 'warning-outline', tone: 'danger' },
  payment: { icon: 'cash-outline', tone: 'danger' },
  discovery: { icon: 'alert-circle-outline', tone: 'warning' },
  report: { icon: 'flag-outline', tone: 'success' },
  call: { icon: 'call-outline', tone: 'primary' },
  letter: { icon: 'document-text-outline', tone: 'success' },
  reply: { icon: 'mail-open-outline', tone: 'warning' },
};

export function TimelineScreen({ navigation, route, file }: CaseScreenProps<'ScamTimeline'>) {
  const { t } = useTranslation('scamHelp');
  const { caseId, filter } = route.params;
  const calls = useCalls(caseId);
  const events = useMemo(() => buildTimeline(file, calls).reverse(), [file, calls]);

  function openEvent({ id, type }: TimelineEvent): void {
    const letter = file.letters.find((candidate) => candidate.id === id);
    if (letter) {
      navigation.navigate('ScamLetter', { caseId, kind: letter.kind });
    } else if (type === 'call') {
      navigation.navigate('ScamCall', { caseId, callId: id });
    } else if (type === 'reply') {
      navigation.navigate('ScamReply', { caseId, replyId: id });
    } else if (type === 'scam' || type === 'payment') {
      navigation.navigate('ScamCaseEdit', { caseId });
    } else {
      navigation.navigate('ScamCaseSection', {
        caseId,
        section: type === 'report' ? 'progress' : 'events',
      });
    }
  }

  return (
    <ListScreen
      title={t('timeline.title')}
      items={filter === 'calls' ? events.filter(({ type }) => type === 'call') : events}
      getKey={({ id }) => id}
      listHeader={
        <SegmentedControl
          label={t('timeline.filterLabel')}
          options={FILTERS.map((value) => ({ value, label: t(`timeline.filters.${value}`) }))}
          value={filter}
          onChange={(value) => navigation.setParams({ filter: value })}
        />
      }
      renderRow={(event) => (
        <Row
          {...EVENT_TILES[event.type]}
          title={event.title}
          subtitle={formatEventTime(event)}
          arrow="chevron"
          onPress={() => openEvent(event)}
        >
          {event.detail ? <Text numberOfLines={3}>{event.detail}</Text> : null}
        </Row>
      )}
      emptyState={
        <EmptyState
          icon="call-outline"
          title={t('calls.emptyTitle')}
          message={t('calls.emptyMessage')}
          action={{
            label: t('calls.add'),
            onPress: () => navigation.navigate('ScamCall', { caseId }),
          }}
        />
      }
      footer={<ExportCaseButton file={file} />}
    />
  );
}
