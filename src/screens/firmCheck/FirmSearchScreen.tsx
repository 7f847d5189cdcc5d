import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Pill } from '../../components/Pill';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useFirmSearch } from '../../features/firmCheck/queries';
import type { Candidate } from '../../features/firmCheck/types';
import {
  describeStanding,
  formatFirmNumber,
  hasTransientFailure,
  isUnanswered,
} from '../../features/firmCheck/wording';
import type { ScreenProps } from '../../routes/navigators';
import { spacing } from '../../theme/tokens';
import { ErrorBanner } from '../shared/errorViews';
import { QueryPlaceholder } from './QueryPlaceholder';

export function FirmSearchScreen({ navigation, route }: ScreenProps<'FirmSearch'>) {
  const { t } = useTranslation(['firmCheck', 'common']);
  const { query } = route.params;
  const search = useFirmSearch(query);

  if (search.data === undefined || search.isFetching) {
    return (
      <Screen title={t('search.title')}>
        <QueryPlaceholder query={search} />
      </Screen>
    );
  }

  const { candidates, sources, isTruncated } = search.data;
  const unansweredSources = sources.filter(isUnanswered);
  const emptyKind = unansweredSources.length > 0 ? 'unanswered' : 'empty';

  function selectCandidate({ source, name, referenceNumber, companyNumber }: Candidate): void {
    if (source === 'warningList') {
      navigation.navigate('FirmResult', { request: { name } });
    } else {
      navigation.navigate('FirmContact', { firm: { name, referenceNumber, companyNumber }, query });
    }
  }

  function selectNone(): void {
    navigation.navigate('FirmContact', { firm: { name: query }, query });
  }

  return (
    <Screen
      title={t('search.title')}
      footer={
        candidates.length === 0 && <Button label={t('search.checkAnyway')} onPress={selectNone} />
      }
    >
      <ErrorBanner error={search.error} />
      {unansweredSources.length > 0 && (
        <Banner
          tone="warning"
          icon="cloud-offline-outline"
          title={t('search.incompleteTitle')}
          message={t('search.incompleteMessage', {
            sources: unansweredSources.map(({ source }) => t(`source.${source}`)).join(', '),
          })}
          action={
            sources.some(hasTransientFailure)
              ? { label: t('common:retry'), onPress: search.refetch }
              : undefined
          }
        />
      )}
      {candidates.length === 0 ? (
        <EmptyState
          icon="search"
          tone="neutral"
          title={t(`search.${emptyKind}Title`)}
          message={t(`search.${emptyKind}Message`, { query })}
        />
      ) : (
        <Text color="textSecondary">{t('search.intro', { query })}</Text>
      )}
      {sources.map(({ source }) => {
        const sourceCandidates = candidates.filter((candidate) => candidate.source === source);
        return sourceCandidates.length === 0 ? null : (
          <Section key={source} title={t(`source.${source}`)}>
            <RowGroup>
              {sourceCandidates.map((candidate, index) => (
                <CandidateRow key={index} candidate={candidate} onSelect={selectCandidate} />
              ))}
            </RowGroup>
          </Section>
        );
      })}
      {isTruncated && <Text variant="secondary">{t('search.truncated')}</Text>}
      {candidates.length > 0 && (
        <>
          <Text variant="secondary">{t('search.legalNames')}</Text>
          <Button
            variant="tinted"
            label={t('search.none')}
            trailingIcon="chevron-forward"
            onPress={selectNone}
          />
        </>
      )}
    </Screen>
  );
}

interface CandidateRowProps {
  candidate: Candidate;
  onSelect(candidate: Candidate): void;
}

function CandidateRow({ candidate, onSelect }: CandidateRowProps) {
  const isWarned = candidate.source === 'warningList';
  return (
    <Row
      icon={isWarned ? 'warning-outline' : 'business-outline'}
      tone={isWarned ? 'danger' : 'primary'}
      title={candidate.name}
      subtitle={[formatFirmNumber(candidate), candidate.location].filter(Boolean).join(' · ')}
      arrow="chevron"
      onPress={() => onSelect(candidate)}
    >
      <Stack direction="row" style={{ paddingTop: spacing.xs }}>
        <Pill {...describeStanding(candidate)} />
      </Stack>
    </Row>
  );
}
