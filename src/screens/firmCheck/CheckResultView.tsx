import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HotlineRow } from '../../components/HotlineRow';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { VerdictPanel } from '../../components/VerdictPanel';
import { FCA_HELPLINE_NUMBER } from '../../content/firmCheck/fca';
import { useCheckResult } from '../../features/firmCheck/queries';
import type { CheckRequest, CheckResult } from '../../features/firmCheck/types';
import { useHistoryEntry } from '../../features/firmCheck/useHistoryEntry';
import {
  describeVerdict,
  getCheckedName,
  hasFinding,
  listGivenContacts,
} from '../../features/firmCheck/wording';
import type { ScreenProps } from '../../routes/navigators';
import { ErrorBanner } from '../shared/errorViews';
import { useLinks } from '../shared/useLinks';
import { Findings } from './Findings';
import { QueryPlaceholder } from './QueryPlaceholder';
import { RegisterDetails } from './RegisterDetails';
import { SourceRows } from './SourceRows';
import { WarningRow } from './WarningRow';

const MAX_WARNING_ROW_COUNT = 5;

type StackNavigation = ScreenProps<'FirmResult'>['navigation'];

interface CheckResultViewProps {
  request: CheckRequest;
  initialResult?: CheckResult;
}

/** The whole screen of a firm or domain result, in each of its states. */
export function CheckResultView({ request, initialResult }: CheckResultViewProps) {
  const { t } = useTranslation(['firmCheck', 'common']);
  const navigation = useNavigation<StackNavigation>();
  const check = useCheckResult(request, initialResult);
  const result = check.data;
  const historyError = useHistoryEntry(request, result);
  const isDomainCheck = 'domain' in request;
  const title = t(isDomainCheck ? 'domain.title' : 'result.title');

  if (result === undefined) {
    return (
      <Screen title={title}>
        <QueryPlaceholder query={check} />
      </Screen>
    );
  }

  const verdict = describeVerdict(result);
  const hasKnownClones = hasFinding(result, 'cloneWarningExists');
  let footer: ReactNode;
  if (result.isRetryable) {
    footer = (
      <>
        <ErrorBanner error={check.error} />
        <Button label={t('common:retry')} onPress={check.refetch} isLoading={check.isFetching} />
      </>
    );
  } else if (
    !isDomainCheck &&
    result.verdict === 'unknown' &&
    hasFinding(result, 'contactNotGiven')
  ) {
    footer = (
      <Button
        label={t('result.addContact')}
        onPress={() => navigation.popTo('FirmContact', { firm: request })}
      />
    );
  }

  return (
    <Screen title={title} footer={footer}>
      <VerdictPanel tone={verdict.tone} title={verdict.title} message={verdict.detail} />
      <Stack gap="none">
        <Text role="heading" variant="title">
          {getCheckedName(request, result)}
        </Text>
        {listGivenContacts(request).map((contact, index) => (
          <Text key={index} variant="secondary" numberOfLines={2}>
            {contact}
          </Text>
        ))}
      </Stack>
      <Findings result={result} />
      <RegisterDetails result={result} />
      {!hasKnownClones && <WarningSection title={t('result.warnings')} result={result} />}
      <SourceRows result={result} />
      {hasKnownClones && <WarningSection title={t('result.clones')} result={result} />}
      <HelpRows />
      <Text variant="secondary">{t(isDomainCheck ? 'result.domainCredit' : 'result.credit')}</Text>
      <ErrorBanner error={historyError} />
    </Screen>
  );
}

function WarningSection({ title, result }: { title: string; result: CheckResult }) {
  if (result.warnings.length === 0) {
    return null;
  }
  return (
    <Section title={title}>
      <RowGroup>
        {result.warnings.slice(0, MAX_WARNING_ROW_COUNT).map((warning, index) => (
          <WarningRow key={index} warning={warning} />
        ))}
      </RowGroup>
    </Section>
  );
}

function HelpRows() {
  const { t } = useTranslation('firmCheck', { keyPrefix: 'result' });
  const navigation = useNavigation<StackNavigation>();
  const { callNumber } = useLinks();
  return (
    <Section title={t('help')}>
      <RowGroup>
        <Row
          icon="help-buoy-outline"
          title={t('alreadyPaid')}
          arrow="chevron"
          onPress={() => navigation.popTo('Tabs', { screen: 'ScamHelp' })}
        />
        <HotlineRow
          title={t('helpline')}
          phoneNumber={FCA_HELPLINE_NUMBER}
          onCall={() => callNumber(FCA_HELPLINE_NUMBER)}
        />
      </RowGroup>
    </Section>
  );
}
