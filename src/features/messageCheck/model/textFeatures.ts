import type { Message } from '../parseMessage';
import type { Signal } from '../signals/findSignals';
import { addFeatureGroup, type Features } from './linearModel';

const WORD_NORM = 1;
const BIGRAM_NORM = 0.7;
const CONCEPT_VALUE = 0.2;
const CONCEPT_PAIR_NORM = 0.6;
const SIGNAL_VALUE = 0.3;
const LINK_SCORE_FACTOR = 0.15;
const MAX_LINK_SCORE = 5;
/** Concepts are paired when at most this many terms apart. */
const CONCEPT_PAIR_RANGE = 10;

/** Returns the token values with brand names masked, so that the model learns no brand. */
function getMaskedValues({ tokens, brandMentions }: Message): string[] {
  const values = tokens.map((token) => token.value);
  for (const { firstTokenIndex, lastTokenIndex } of brandMentions) {
    values.fill('_brand', firstTokenIndex, lastTokenIndex + 1);
  }
  return values;
}

function getConceptPairs({ terms }: Message): Set<string> {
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

/** `linkScore` is the link model's highest score among the unofficial links, if there are any. */
export function extractTextFeatures(
  message: Message,
  signals: Signal[],
  linkScore: number | null,
): Features {
  const features: Features = new Map();
  const values = getMaskedValues(message);
  const bigrams = values.map((value, index) => `${values[index - 1] ?? '^'} ${value}`);
  const concepts = new Set([...message.termsByConcept.keys()].map((concept) => `#${concept}`));
  // A long text contains many concepts and signals by chance.
  const lengthFactor = Math.min(1, Math.sqrt(40 / values.length));

  addFeatureGroup(features, new Set(values), WORD_NORM);
  addFeatureGroup(features, new Set(bigrams), BIGRAM_NORM);
  const pairs = getConceptPairs(message);
  addFeatureGroup(features, pairs, CONCEPT_PAIR_NORM * Math.min(1, Math.sqrt(pairs.size / 15)));
  concepts.forEach((name) => features.set(name, CONCEPT_VALUE * lengthFactor));
  signals.forEach(({ id }) => features.set(`!${id}`, SIGNAL_VALUE * lengthFactor));
  if (linkScore !== null) {
    const clampedScore = Math.max(-MAX_LINK_SCORE, Math.min(linkScore, MAX_LINK_SCORE));
    features.set('=linkScore', clampedScore * LINK_SCORE_FACTOR);
  }
  return features;
}
