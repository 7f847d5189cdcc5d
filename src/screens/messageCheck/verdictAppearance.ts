import type { CheckRecord } from '../../features/messageCheck/history/checkRecords';
import type { Verdict } from '../../features/messageCheck/verdict';
import { i18n } from '../../locales/i18n';
import type { Tone } from '../../theme/themes';

export const VERDICT_TONES: Record<Verdict, Tone> = {
  risk: 'danger',
  unknown: 'neutral',
  ok: 'success',
};

/** A firm or a domain is never called a scam: its `risk` verdict reads "Warning signs". */
export function getVerdictTitle(kind: CheckRecord['kind'], verdict: Verdict): string {
  const key = kind !== 'message' && verdict === 'risk' ? 'firmRisk' : verdict;
  return i18n.t(`messageCheck:verdicts.${key}`);
}
