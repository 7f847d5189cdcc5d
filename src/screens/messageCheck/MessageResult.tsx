import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { VerdictPanel } from '../../components/VerdictPanel';
import { SCAM_KINDS } from '../../content/messageCheck/scamKinds';
import type { CheckRecord } from '../../features/messageCheck/history/checkRecords';
import { createExcerpt, type ExcerptPart } from '../../features/messageCheck/text/createExcerpt';
import type { MessageCheckResult } from '../../features/messageCheck/useMessageCheck';
import type { Verdict } from '../../features/messageCheck/verdict';
import { useTheme } from '../../theme/ThemeProvider';
import { getToneColors, type Tone } from '../../theme/themes';
import { LinkList } from './LinkList';
import { NextSteps } from './NextSteps';
import { ReasonList } from './ReasonList';
import { getVerdictTitle, VERDICT_TONES } from './verdictAppearance';

const MAX_SHOWN_LENGTH = 700;
const HIGHLIGHT_TONES: Record<Verdict, Tone> = { ...VERDICT_TONES, unknown: 'warning' };

type MessageResultProps = Pick<CheckRecord, 'verdict' | 'reasons'> &
  NonNullable<CheckRecord['message']>;

/** The text is not selectable, because Android's selection menu offers to open a link. */
function HighlightedText({ excerpt, tone }: { excerpt: ExcerptPart[]; tone: Tone }) {
  const { tint } = getToneColors(useTheme(), tone);
  return (
    <Text>
      {excerpt.map(({ text, isHighlighted }, index) =>
        isHighlighted ? (
          <Text key={index} color={tone} style={{ backgroundColor: tint, fontWeight: '600' }}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
    </Text>
  );
}

export function MessageResult({ verdict, reasons, scamKind, excerpt, links }: MessageResultProps) {
  const { t } = useTranslation('messageCheck');
  const hasLink = links.some(({ category }) => category !== 'official');
  return (
    <>
      <VerdictPanel
        tone={VERDICT_TONES[verdict]}
        title={getVerdictTitle('message', verdict)}
        message={t(verdict === 'risk' && hasLink ? 'result.riskWithLink' : `result.${verdict}`)}
      />
      <Card>
        <HighlightedText excerpt={excerpt} tone={HIGHLIGHT_TONES[verdict]} />
      </Card>
      {scamKind && (
        <Banner
          tone="primary"
          icon="bulb-outline"
          title={SCAM_KINDS[scamKind].name}
          message={SCAM_KINDS[scamKind].description}
        />
      )}
      <ReasonList reasons={reasons} />
      <LinkList links={links} />
      <NextSteps verdict={verdict} hasLink={hasLink} />
      <Text variant="secondary">{t('result.caveat')}</Text>
    </>
  );
}

/** The result of a check that has just run, with more of its text than the history keeps. */
export function NewMessageResult({ result }: { result: MessageCheckResult }) {
  const { t } = useTranslation(['messageCheck', 'common']);
  const { text, check, hasSaveFailed, retrySave } = result;
  return (
    <>
      {hasSaveFailed && (
        <Banner
          tone="warning"
          title={t('result.notSaved')}
          message={t('result.notSavedMessage')}
          action={{ label: t('common:retry'), onPress: retrySave }}
        />
      )}
      <MessageResult {...check} excerpt={createExcerpt(text, check.highlights, MAX_SHOWN_LENGTH)} />
    </>
  );
}
