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

/** A shorter keyword, such as "ups", occurs inside unrelated words. */
const MIN_DISTINCTIVE_KEYWORD_LENGTH = 5;
const MIN_EMBEDDED_KEYWORD_LENGTH = 7;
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

const KEYWORDS = BRANDS.flatMap((brand) =>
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
  return unprefixedWord.startsWith(keyword) && (rest === '' || rest.search(BAIT_PATTERN) === 0);
}

/** Returns the brand whose name an unlisted `host` borrows. */
export function findImitatedBrand(host: Host): Brand | null {
  const name = foldText(host.unicodeName).replace(/^www\./, '');
  const ownName = name.slice(0, name.length - host.suffix.length);
  const skeleton = toSkeleton(ownName);
  const isSuspicious =
    BAIT_PATTERN.test(ownName) || HIGH_ABUSE_ENDINGS.has(host.suffix) || host.isHostedSite;
  const words = ownName.split(/[.\-_]/);

  const keyword = KEYWORDS.find(({ text, skeleton: keywordSkeleton }) => {
    if (!skeleton.includes(keywordSkeleton) || isPlausibleBrandSite(host, text)) {
      return false;
    }
    if (text.length < MIN_DISTINCTIVE_KEYWORD_LENGTH) {
      return isSuspicious && words.some((word) => isKeywordWithBait(word, text));
    }
    // Across a word boundary, a short skeleton matches by chance: "schoolcloud" contains "lcloud".
    if (!ownName.includes(text) && text.length < MIN_EMBEDDED_KEYWORD_LENGTH) {
      const skeletons = words.map(toSkeleton);
      return skeletons.some((_, index) =>
        skeletons.slice(index).join('').startsWith(keywordSkeleton),
      );
    }
    // A brand's name also occurs in unrelated names, such as "revolution" and "halifax-plumbing".
    const isDisguised = !ownName.includes(text) || host.name !== host.unicodeName;
    return isSuspicious || isDisguised || /\.(?:com|co\.uk)[.-]/.test(ownName);
  });
  return keyword?.brand ?? null;
}
