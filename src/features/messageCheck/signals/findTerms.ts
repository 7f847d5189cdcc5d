import type { Concept } from '../../../content/messageCheck/concepts';
import type { Message, Term } from '../parseMessage';
import type { Span } from '../text/normalizeText';

/** How many tokens after "never" or "don't" a term still counts as negated. */
const NEGATION_RANGE = 9;
/** How far apart, in tokens, two terms can be and still describe the same thing. */
const CONTEXT_RANGE = 45;

export function getTerms(message: Message, ...concepts: Concept[]): Term[] {
  return concepts
    .flatMap((concept) => message.termsByConcept.get(concept) ?? [])
    .sort((left, right) => left.firstTokenIndex - right.firstTokenIndex);
}

export function hasTerm(message: Message, ...concepts: Concept[]): boolean {
  return concepts.some((concept) => message.termsByConcept.has(concept));
}

/** Pairs each of `terms` with the closest of `predecessors` that starts before it. */
function pairWithPredecessor(predecessors: Term[], terms: Term[]): [Term | undefined, Term][] {
  let index = -1;
  return terms.map((term) => {
    while ((predecessors[index + 1]?.firstTokenIndex ?? Infinity) < term.firstTokenIndex) {
      index++;
    }
    return [predecessors[index], term];
  });
}

function isWithinSentence(first: Term | undefined, second: Term, maxGap: number): first is Term {
  return (
    first?.sentenceIndex === second.sentenceIndex &&
    second.firstTokenIndex - first.lastTokenIndex - 1 <= maxGap
  );
}

/** Like getTerms, but without those in advice such as "we will never ask you to move money". */
export function getAffirmedTerms(message: Message, ...concepts: Concept[]): Term[] {
  // A new clause ends a negation: "I won't be home so send the money".
  const scopeStarts = getTerms(message, 'negation', 'clauseStart');
  return pairWithPredecessor(scopeStarts, getTerms(message, ...concepts))
    .filter(
      ([scopeStart, term]) =>
        scopeStart?.label !== 'negation' || !isWithinSentence(scopeStart, term, NEGATION_RANGE),
    )
    .map(([, term]) => term);
}

/** Finds an affirmed `first` term and a `second` term at most `maxGap` tokens later in its sentence. */
export function findSequences(
  message: Message,
  first: Concept[],
  second: Concept[],
  maxGap: number,
): Span[] {
  const firstTerms = getAffirmedTerms(message, ...first);
  if (firstTerms.length === 0) {
    return [];
  }
  return pairWithPredecessor(firstTerms, getTerms(message, ...second)).flatMap(([left, right]) =>
    isWithinSentence(left, right, maxGap) ? [{ start: left.start, end: right.end }] : [],
  );
}

/** Finds affirmed `first` and `second` terms that are close together, in either order. */
export function findCooccurrences(message: Message, first: Concept[], second: Concept[]): Span[] {
  if (!hasTerm(message, ...first) || !hasTerm(message, ...second)) {
    return [];
  }
  const firstTerms = getAffirmedTerms(message, ...first);
  const secondTerms = getAffirmedTerms(message, ...second);
  return [
    ...pairWithPredecessor(firstTerms, secondTerms),
    ...pairWithPredecessor(secondTerms, firstTerms),
  ].flatMap(([left, right]) =>
    left && right.firstTokenIndex - left.lastTokenIndex <= CONTEXT_RANGE ? [left, right] : [],
  );
}
