import { BRANDS, type Brand } from '../../../content/messageCheck/brands';
import { HIGH_ABUSE_ENDINGS, HOST_BAIT_WORDS } from '../../../content/messageCheck/hosts';
import { splitPhrases } from '../../../content/messageCheck/words';
import { foldText } from '../text/foldText';
import type { Host } from './parseHost';

type DomainList = 'domains' | 'unconfirmedDomains' | 'userContentDomains';

export interface DomainOwner {
  brand: Brand;
  list: DomainList;
}

interface Keyword {
  brand: Brand;
  text: string;
  skeleton: string;
}

/** A shorter keyword, such as "ups", occurs inside unrelated words. */
const MIN_DISTINCTIVE_KEYWORD_LENGTH = 5;
const DOMAIN_LISTS: DomainList[] = ['domains', 'unconfirmedDomains', 'userContentDomains'];
const BAIT_PATTERN = new RegExp(HOST_BAIT_WORDS.join('|'));

export function getDomains(brand: Brand, list: DomainList): string[] {
  const domains = brand[list];
  return domains === undefined ? [] : splitPhrases(domains);
}

// Reversed, so that the first brand to list a shared domain owns it.
const OWNER_BY_DOMAIN = new Map<string, DomainOwner>(
  BRANDS.flatMap((brand) =>
    DOMAIN_LISTS.flatMap((list) =>
      getDomains(brand, list).map((domain) => [domain, { brand, list }] as const),
    ),
  ).reverse(),
);

/** Reduces characters that look alike to one form, so that "paypa1" equals "paypal". */
function toSkeleton(text: string): string {
  return text
    .replace(/rn|nn/g, 'm')
    .replace(/vv/g, 'w')
    .replace(/[1i]/g, 'l')
    .replace(/0/g, 'o')
    .replace(/[.\-_]/g, '');
}

const KEYWORDS: Keyword[] = BRANDS.flatMap((brand) =>
  splitPhrases(brand.hostKeywords).map((text) => ({ brand, text, skeleton: toSkeleton(text) })),
);

/** Returns the brand that lists `host`, or its closest parent domain. */
export function findDomainOwner(host: Host): DomainOwner | null {
  const labels = host.name.split('.');
  for (let index = 0; index < labels.length - 1; index++) {
    const owner = OWNER_BY_DOMAIN.get(labels.slice(index).join('.'));
    if (owner) {
      return owner;
    }
  }
  return null;
}

/** Whether `host` could be the brand's site in another country, such as amazon.de. */
function isPlausibleBrandSite(host: Host, keyword: string): boolean {
  return (
    host.site === `${keyword}.${host.suffix}` &&
    !host.isHostedSite &&
    !HIGH_ABUSE_ENDINGS.has(host.suffix)
  );
}

/** Whether `word` is `keyword`, alone or joined to a bait word, as in "hmrcrefund" or "myhsbc". */
function isKeywordWithBait(word: string, keyword: string): boolean {
  const unprefixedWord = word.replace(/^(?:my|uk|online|secure)/, '');
  const rest = unprefixedWord.slice(keyword.length);
  return (
    word === keyword ||
    (unprefixedWord.startsWith(keyword) && (rest === '' || rest.search(BAIT_PATTERN) === 0))
  );
}

/** Whether `words` spell a keyword with look-alike characters or separators: "paypa1", "gov-uk". */
function isDisguisedKeyword(words: string[], { text, skeleton }: Keyword): boolean {
  return words.some((word, index) => {
    const isMisspelt = !word.includes(text) && toSkeleton(word).startsWith(skeleton);
    return (
      isMisspelt || (word !== text && toSkeleton(word + (words[index + 1] ?? '')) === skeleton)
    );
  });
}

/** Returns the brand whose name an unlisted `host` borrows. */
export function findImitatedBrand(host: Host): Brand | null {
  const name = foldText(host.unicodeName).replace(/^www\./, '');
  const ownName = name.slice(0, name.length - host.suffix.length);
  const skeleton = toSkeleton(ownName);
  const words = ownName.split(/[.\-_]/);
  const isDisposable = HIGH_ABUSE_ENDINGS.has(host.suffix) || host.isHostedSite;
  const isSuspicious =
    isDisposable ||
    host.name !== host.unicodeName ||
    BAIT_PATTERN.test(ownName) ||
    /\.(?:com|co\.uk)[.-]/.test(ownName);

  // A brand's name also occurs in unrelated names, such as "revolution" and "halifax-plumbing".
  function isImitated(keyword: Keyword): boolean {
    const { text } = keyword;
    if (!skeleton.includes(keyword.skeleton) || isPlausibleBrandSite(host, text)) {
      return false;
    }
    const isDistinctive = text.length >= MIN_DISTINCTIVE_KEYWORD_LENGTH;
    return (
      (isSuspicious && words.some((word) => isKeywordWithBait(word, text))) ||
      (isDistinctive && isDisposable && ownName.includes(text)) ||
      (isDistinctive && isDisguisedKeyword(words, keyword))
    );
  }
  return KEYWORDS.find(isImitated)?.brand ?? null;
}
