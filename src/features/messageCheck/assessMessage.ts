import { SENSITIVE_CONCEPTS } from '../../content/messageCheck/concepts';
import { REASONS, type ReasonContent } from '../../content/messageCheck/reasons';
import type { AssessedLink } from './links/assessLink';
import { computeScore, type LinearModel, type Models } from './model/linearModel';
import { extractLinkFeatures } from './model/linkFeatures';
import { extractTextFeatures, isKnownWord, SHORT_TEXT_TOKEN_COUNT } from './model/textFeatures';
import type { Message } from './parseMessage';
import { findSignals, type Signal } from './signals/findSignals';
import { hasTerm } from './signals/findTerms';
import type { Verdict } from './verdict';

interface Assessment {
  verdict: Verdict;
  signals: Signal[];
}

// Thresholds are log-odds, chosen by cross-validation (docs/message-check.md).
const TEXT_RISK_THRESHOLD = 1.2;
// In a short text, where signals rarely occur by chance, one lowers the score that is needed.
const STRONG_SIGNAL_RISK_THRESHOLD = 0;
const SUSPICIOUS_LINK_RISK_THRESHOLD = -1.5;
const TEXT_OK_THRESHOLD = -2.75;
/** A text with any of SENSITIVE_CONCEPTS needs more evidence: a wrong "Looks OK" costs most there. */
const SENSITIVE_TEXT_OK_THRESHOLD = -4;
const LINK_RISK_THRESHOLD = 2.15;
const MIN_KNOWN_WORD_SHARE = 0.5;
/** Up to this length, the words around a suspicious link say too little to outweigh it. */
const MAX_CAPTION_TOKEN_COUNT = 10;
const OTHER_SCRIPT_PATTERN = /[\u0370-\u1dff\u3040-\ud7ff]{2}/;

export function isBareLink({ text, tokens }: Message): boolean {
  const hasOnlyLinks = tokens.length > 0 && tokens.every(({ value }) => value === '_link');
  // Words in another script produce no tokens.
  return hasOnlyLinks && !OTHER_SCRIPT_PATTERN.test(text);
}

/** Returns the unofficial link that `model` scores highest. */
export function findRiskiestLink(message: Message, model: LinearModel) {
  let riskiest: { link: AssessedLink; score: number } | null = null;
  for (const link of message.links.filter(({ isBrandOwned }) => !isBrandOwned)) {
    const score = computeScore(model, extractLinkFeatures(link));
    if (riskiest === null || score > riskiest.score) {
      riskiest = { link, score };
    }
  }
  return riskiest;
}

/** Whether `message` has words, in the Latin script, of which the model knows enough. */
function isReadable({ text, tokens }: Message, model: LinearModel): boolean {
  const words = tokens.filter(({ value }) => !value.startsWith('_'));
  const knownWordCount = words.filter(({ value }) => isKnownWord(model, value)).length;
  const hasOtherScript = OTHER_SCRIPT_PATTERN.test(text);
  return !hasOtherScript && knownWordCount > words.length * MIN_KNOWN_WORD_SHARE;
}

function hasWeight(signals: Signal[], ...weights: ReasonContent['weight'][]): boolean {
  return signals.some(({ id }) => weights.includes(REASONS[id].weight));
}

function decideVerdict(signals: Signal[], isScamScore: boolean): Verdict {
  if (isScamScore || hasWeight(signals, 'decisive')) {
    return 'risk';
  }
  return hasWeight(signals, 'strong', 'weak') ? 'unknown' : 'ok';
}

function getRiskThreshold({ tokens }: Message, signals: Signal[]): number {
  if (tokens.length > SHORT_TEXT_TOKEN_COUNT) {
    return TEXT_RISK_THRESHOLD;
  }
  if (signals.some(({ id }) => id === 'suspiciousLink')) {
    return tokens.length <= MAX_CAPTION_TOKEN_COUNT ? -Infinity : SUSPICIOUS_LINK_RISK_THRESHOLD;
  }
  return hasWeight(signals, 'strong') ? STRONG_SIGNAL_RISK_THRESHOLD : TEXT_RISK_THRESHOLD;
}

function getWordingSignals(message: Message, score: number, model: LinearModel): Signal[] {
  if (score >= TEXT_RISK_THRESHOLD) {
    return [{ id: 'scamWording', spans: [] }];
  }
  if (!isReadable(message, model)) {
    return [{ id: 'unreadable', spans: [] }];
  }
  const isSensitive = hasTerm(message, ...SENSITIVE_CONCEPTS);
  return score > (isSensitive ? SENSITIVE_TEXT_OK_THRESHOLD : TEXT_OK_THRESHOLD)
    ? [{ id: 'unclearWording', spans: [] }]
    : [
        { id: 'noRequest', spans: [] },
        { id: 'ordinaryWording', spans: [] },
      ];
}

/** Combines the named signals of `message` with the scores of `models`. */
export function assessMessage(message: Message, models: Models): Assessment {
  const namedSignals = findSignals(message);
  const riskiest = findRiskiestLink(message, models.link);
  const isLinkSuspicious = riskiest !== null && riskiest.score >= LINK_RISK_THRESHOLD;
  const signals: Signal[] = isLinkSuspicious
    ? [...namedSignals, { id: 'suspiciousLink', spans: [riskiest.link] }]
    : [...namedSignals];

  if (isBareLink(message)) {
    return { verdict: decideVerdict(signals, isLinkSuspicious), signals };
  }

  const features = extractTextFeatures(message, namedSignals, riskiest?.score ?? null);
  const score = computeScore(models.text, features);
  const isScamScore = score >= getRiskThreshold(message, signals);
  signals.push(...getWordingSignals(message, score, models.text));
  return { verdict: decideVerdict(signals, isScamScore), signals };
}
