import { REASONS, type ReasonContent } from '../../content/messageCheck/reasons';
import type { AssessedLink } from './links/assessLink';
import { computeScore, type LinearModel, type Models } from './model/linearModel';
import { extractLinkFeatures } from './model/linkFeatures';
import { extractTextFeatures } from './model/textFeatures';
import type { Message } from './parseMessage';
import { findSignals, type Signal } from './signals/findSignals';
import { hasTerm } from './signals/findTerms';
import type { Verdict } from './verdict';

interface Assessment {
  verdict: Verdict;
  signals: Signal[];
}

// Thresholds are log-odds, chosen by cross-validation (docs/message-check.md).
const TEXT_RISK_THRESHOLD = 0.9;
const TEXT_OK_THRESHOLD = -3.25;
/** A text about money needs more evidence, because a wrong "Looks OK" costs most there. */
const MONEY_TEXT_OK_THRESHOLD = -4.25;
const LINK_RISK_THRESHOLD = 2.25;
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
  const knownWordCount = words.filter(({ value }) => model.weights.has(value)).length;
  const hasOtherScript = OTHER_SCRIPT_PATTERN.test(text);
  return (
    !hasOtherScript && words.length > 0 && knownWordCount >= words.length * MIN_KNOWN_WORD_SHARE
  );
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

function getWordingSignals(message: Message, score: number, model: LinearModel): Signal[] {
  if (score >= TEXT_RISK_THRESHOLD) {
    return [{ id: 'scamWording', spans: [] }];
  }
  if (!isReadable(message, model)) {
    return [{ id: 'unreadable', spans: [] }];
  }
  const isAboutMoney = hasTerm(message, 'money', 'credential', 'investment', 'crypto');
  return score > (isAboutMoney ? MONEY_TEXT_OK_THRESHOLD : TEXT_OK_THRESHOLD)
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
  signals.push(...getWordingSignals(message, score, models.text));
  const isCaptionedLink = isLinkSuspicious && message.tokens.length <= MAX_CAPTION_TOKEN_COUNT;
  const verdict = decideVerdict(signals, score >= TEXT_RISK_THRESHOLD || isCaptionedLink);
  return { verdict, signals };
}
