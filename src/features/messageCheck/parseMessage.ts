import { BRANDS, type Brand } from '../../content/messageCheck/brands';
import { CONCEPTS, type Concept } from '../../content/messageCheck/concepts';
import { assessLink, type AssessedLink } from './links/assessLink';
import { findAddresses } from './links/findAddresses';
import { createPhraseMatcher, type PhraseMatch } from './text/createPhraseMatcher';
import { foldText } from './text/foldText';
import type { Span } from './text/normalizeText';
import { tokenizeText, type Token } from './text/tokenizeText';

export type Term = PhraseMatch<Concept>;

export interface Sender {
  address: AssessedLink;
  /** The brand in the display name of the From header. */
  claimedBrand: Brand | null;
}

/** Everything that signals and models read. Spans index `text`. */
export interface Message {
  text: string;
  tokens: Token[];
  terms: Term[];
  termsByConcept: Map<Concept, Term[]>;
  brandMentions: PhraseMatch<Brand>[];
  links: AssessedLink[];
  senders: Sender[];
}

const FROM_HEADER_PATTERN = /^\*?from:.{1,200}/gim;
/** Header lines and labels that a mail or chat program adds, which say nothing about the message. */
const HEADER_PATTERN = new RegExp(
  [
    String.raw`^\*?(?:from|to|cc|bcc|reply-to):.{0,200}@\S{1,100}`,
    // A chat app's prefix: "[11/01/2027, 09:14] Jo:".
    String.raw`^\[\d[\d/.:, apm]{8,24}\] [^:\n]{1,30}:`,
    String.raw`^\*?(?:date|sent):.{0,40}\b20\d\d\b.{0,20}$`,
    String.raw`^\*?subject:(?: ?fwd?:){0,3}`,
    String.raw`^(?:-{2,20} ?|begin )(?:forwarded|original) message(?::| ?-{2,20})`,
  ].join('|'),
  'gim',
);

const matchConcepts = createPhraseMatcher(Object.entries(CONCEPTS) as [Concept, string][]);
const matchBrands = createPhraseMatcher(
  BRANDS.flatMap((brand): [Brand, string][] => (brand.aliases ? [[brand, brand.aliases]] : [])),
);

function findSenders(text: string): Sender[] {
  return [...text.matchAll(FROM_HEADER_PATTERN)].flatMap(({ 0: header, index }) => {
    const address = findAddresses(header).findLast(({ userInfo }) => userInfo !== '');
    if (!address) {
      return [];
    }
    const [mention] = matchBrands(tokenizeText(foldText(header.slice(0, address.start))));
    const span: Span = { start: index + address.start, end: index + address.end };
    return {
      address: assessLink({ ...address, ...span, kind: 'email' }),
      claimedBrand: mention?.label ?? null,
    };
  });
}

function groupByConcept(terms: Term[]): Map<Concept, Term[]> {
  const termsByConcept = new Map<Concept, Term[]>();
  for (const term of terms) {
    const group = termsByConcept.get(term.label) ?? [];
    group.push(term);
    termsByConcept.set(term.label, group);
  }
  return termsByConcept;
}

/** Parses `text`, which normalizeText returned. */
export function parseMessage(text: string): Message {
  const body = text.replace(HEADER_PATTERN, (header) => ' '.repeat(header.length));
  // A link in a header line is kept, so that a line that poses as a header cannot hide one.
  const addresses = findAddresses(text).filter(
    ({ kind, start }) => kind === 'link' || body[start] !== ' ',
  );
  const tokens = tokenizeText(foldText(body), addresses);
  const terms = matchConcepts(tokens);

  return {
    text,
    tokens,
    terms,
    termsByConcept: groupByConcept(terms),
    brandMentions: matchBrands(tokens),
    links: addresses.filter(({ kind }) => kind === 'link').map(assessLink),
    senders: findSenders(text),
  };
}
