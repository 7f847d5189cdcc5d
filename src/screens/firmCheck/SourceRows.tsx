import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { CheckResult, SourceResult } from '../../features/firmCheck/types';
import { describeSource, isUnanswered } from '../../features/firmCheck/wording';
import { formatTimestamp } from '../../format/calendarDate';
import { useLinks } from '../shared/useLinks';
import { TONE_ICONS } from './toneIcons';

/** One row for each source, with its answer, when it was checked and its official page. */
export function SourceRows({ result }: { result: CheckResult }) {
  const { t } = useTranslation('firmCheck');
  return (
    <Section title={t('result.sources')}>
      <RowGroup>
        {result.sources.map((source, index) => (
          <SourceRow key={index} source={source} result={result} />
        ))}
      </RowGroup>
    </Section>
  );
}

function SourceRow({ source, result }: { source: SourceResult; result: CheckResult }) {
  const { t } = useTranslation('firmCheck');
  const { openWebPage } = useLinks();
  const { tone, title, detail } = describeSource(source, result);
  const { url, domain, checkedAt } = source;
  const content = {
    icon: isUnanswered(source) ? 'cloud-offline-outline' : TONE_ICONS[tone],
    tone,
    title,
    children: (
      <>
        {domain ? <Text variant="secondary">{domain}</Text> : null}
        <Text variant="secondary" color="text">
          {detail}
        </Text>
        {checkedAt ? (
          <Text variant="secondary">
            {t(isUnanswered(source) ? 'result.askedAt' : 'result.checkedAt', {
              time: formatTimestamp(checkedAt),
            })}
          </Text>
        ) : null}
      </>
    ),
  } as const;
  return url ? (
    <Row {...content} arrow="external" onPress={() => openWebPage(url)} />
  ) : (
    <Row {...content} />
  );
}
