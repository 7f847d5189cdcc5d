import type { Concept } from '../../../content/messageCheck/concepts';
import { REASONS } from '../../../content/messageCheck/reasons';
import type { AssessedLink } from '../links/assessLink';
import type { Message, Term } from '../parseMessage';
import type { Signal } from '../signals/findSignals';
import { addFeatureGroup, type Features, type LinearModel } from './linearModel';

// The scale of each feature group decides how strongly regularization limits its weights.
const WORD_NORM = 1;
const FORMAT_WORD_NORM = 0.6;
const BIGRAM_NORM = 0.7;
const CONCEPT_BIGRAM_NORM = 0.5;
const CONCEPT_PAIR_NORM = 0.6;
const CONCEPT_VALUE = 0.17;
const CHANNEL_CONCEPT_VALUE = 0.13;
const CONCEPT_VARIETY_VALUE = 0.15;
const LENGTH_VALUE = 0.2;
const FLAG_VALUE = 0.3;
const LINK_SCORE_FACTOR = 0.2;

// The sizes at which groups reach their norms.
const FULL_WORD_COUNT = 8;
const FULL_PAIR_COUNT = 15;

const MAX_LINK_SCORE = 5;
const MAX_STRONG_SIGNAL_COUNT = 3;
/** Concepts are paired when at most this many terms apart. */
const CONCEPT_PAIR_RANGE = 10;
/** How many tokens after "never ask" or "beware" are safety advice, which quotes scam wording. */
const ADVICE_RANGE = 14;
const ADVICE_VALUE = '_advice';
const FORMATS = ['E', 'L', 'T'] as const;
const ESTABLISHED_SUFFIXES = ['com', 'co.uk', 'org', 'org.uk', 'net', 'uk'];
export const SHORT_TEXT_TOKEN_COUNT = 60;

/** Returns the token values without brand names, so that no brand is learned, or safety advice. */
function getMaskedValues({ tokens, brandMentions, termsByConcept }: Message): string[] {
  const values = tokens.map((token) => token.value);
  for (const { firstTokenIndex, lastTokenIndex } of brandMentions) {
    values.fill('_brand', firstTokenIndex, lastTokenIndex + 1);
  }
  for (const { lastTokenIndex, sentenceIndex } of termsByConcept.get('advice') ?? []) {
    for (let index = lastTokenIndex + 1; index <= lastTokenIndex + ADVICE_RANGE; index++) {
      if (tokens[index]?.sentenceIndex === sentenceIndex && values[index] !== '_link') {
        values[index] = ADVICE_VALUE;
      }
    }
  }
  return values;
}

function getConceptPairs(terms: Term[]): Set<string> {
  const pairs = new Set<string>();
  terms.forEach(({ label, start }, index) => {
    for (const other of terms.slice(index + 1, index + 1 + CONCEPT_PAIR_RANGE)) {
      if (other.start !== start && other.label !== label) {
        pairs.add(label < other.label ? `${label}+${other.label}` : `${other.label}+${label}`);
      }
    }
  });
  return pairs;
}

/** Pairs each concept with the words beside it: "your #credential", "#pay me". */
function getConceptBigrams(terms: Term[], values: string[]): Set<string> {
  return new Set(
    terms.flatMap(({ label, firstTokenIndex, lastTokenIndex }) => [
      `${values[firstTokenIndex - 1] ?? '^'} #${label}`,
      `#${label} ${values[lastTokenIndex + 1] ?? '$'}`,
    ]),
  );
}

function getPhrasesByConcept(terms: Term[], values: string[]): Map<Concept, Set<string>> {
  const phrasesByConcept = new Map<Concept, Set<string>>();
  for (const { label, firstTokenIndex, lastTokenIndex } of terms) {
    const phrase = values.slice(firstTokenIndex, lastTokenIndex + 1).join(' ');
    phrasesByConcept.set(label, (phrasesByConcept.get(label) ?? new Set<string>()).add(phrase));
  }
  return phrasesByConcept;
}

/** A word can be ordinary in a long email (E) and telling in a text with a link (L) or none (T). */
function getFormat({ tokens, links }: Message): (typeof FORMATS)[number] {
  if (tokens.length > SHORT_TEXT_TOKEN_COUNT) {
    return 'E';
  }
  return links.length > 0 ? 'L' : 'T';
}

/** Whether `model` has a weight for the token value `word`, alone or in any format. */
export function isKnownWord({ weights }: LinearModel, word: string): boolean {
  return weights.has(word) || FORMATS.some((format) => weights.has(`${format}${word}`));
}

/** Whether `link` is exactly a name in `letters`, as kwik-fit.com is in a text from Kwik Fit. */
function isNamedSite({ host, category }: AssessedLink, letters: string): boolean {
  const name = host.site.slice(0, -host.suffix.length).replace(/[.-]/g, '');
  return (
    category === 'unknown' &&
    ESTABLISHED_SUFFIXES.includes(host.suffix) &&
    name.length >= 3 &&
    letters.includes(name)
  );
}

/** Names the way that `message` gives its reader to respond. The same words differ in risk by it. */
function getChannel({ text, tokens, links, termsByConcept }: Message): string {
  if (links.length > 0) {
    const letters = tokens
      .filter(({ value }) => !value.startsWith('_'))
      .map(({ start, end }) => text.slice(start, end).toLowerCase().replace("'", ''))
      .join('');
    return links.every((link) => link.isBrandOwned || isNamedSite(link, letters)) ? 'own' : 'link';
  }
  if (termsByConcept.has('phoneNumber')) {
    return 'phone';
  }
  return tokens.length > SHORT_TEXT_TOKEN_COUNT ? 'long' : 'none';
}

/** `linkScore` is the link model's highest score among the links that no known brand owns. */
export function extractTextFeatures(
  message: Message,
  signals: Signal[],
  linkScore: number | null,
): Features {
  const values = getMaskedValues(message);
  const bigrams = values.map((value, index) => `${values[index - 1] ?? '^'} ${value}`);
  const terms = message.terms.filter((term) => values[term.firstTokenIndex] !== ADVICE_VALUE);
  const format = getFormat(message);
  const channel = getChannel(message);
  const strongCount = signals.filter(({ id }) => REASONS[id].weight === 'strong').length;
  // A long text contains many concepts and signals by chance.
  const lengthFactor = Math.min(1, Math.sqrt(SHORT_TEXT_TOKEN_COUNT / values.length));

  const features: Features = new Map([
    [`@${channel}`, FLAG_VALUE],
    [`=length${format}${Math.floor(1.5 * Math.log2(values.length + 1))}`, LENGTH_VALUE],
  ]);
  const formatWords = values.map((value) => `${format}${value}`);
  addFeatureGroup(features, new Set(values), WORD_NORM, FULL_WORD_COUNT);
  addFeatureGroup(features, new Set(formatWords), FORMAT_WORD_NORM, FULL_WORD_COUNT);
  addFeatureGroup(features, new Set(bigrams), BIGRAM_NORM, FULL_WORD_COUNT);
  addFeatureGroup(features, getConceptPairs(terms), CONCEPT_PAIR_NORM, FULL_PAIR_COUNT);
  addFeatureGroup(features, getConceptBigrams(terms, values), CONCEPT_BIGRAM_NORM, FULL_PAIR_COUNT);
  getPhrasesByConcept(terms, values).forEach((phrases, concept) => {
    features.set(`#${concept}`, CONCEPT_VALUE * lengthFactor);
    features.set(`${concept}@${channel}`, CHANNEL_CONCEPT_VALUE * lengthFactor);
    if (phrases.size > 1) {
      features.set(`*${concept}`, CONCEPT_VARIETY_VALUE * Math.log2(phrases.size) * lengthFactor);
    }
  });
  for (const { id } of signals) {
    features.set(`!${id}`, FLAG_VALUE * lengthFactor);
  }
  if (strongCount > 0) {
    const count = Math.min(strongCount, MAX_STRONG_SIGNAL_COUNT);
    features.set('=strongCount', count * FLAG_VALUE * lengthFactor);
  }
  if (linkScore !== null) {
    const clampedScore = Math.max(-MAX_LINK_SCORE, Math.min(linkScore, MAX_LINK_SCORE));
    // Each sign has its own weight, because hacked sites give scams ordinary addresses.
    features.set(
      `=linkScore${format}${clampedScore > 0 ? '+' : '-'}`,
      clampedScore * LINK_SCORE_FACTOR,
    );
  }
  return features;
}
