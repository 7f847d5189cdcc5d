import type { Brand } from '../../../content/messageCheck/brands';
import { FREE_MAIL_DOMAINS, HIGH_ABUSE_ENDINGS } from '../../../content/messageCheck/hosts';
import type { ReasonId, TextSignalId } from '../../../content/messageCheck/reasons';
import type { AssessedLink, LinkCategory } from '../links/assessLink';
import type { Message } from '../parseMessage';
import type { Span } from '../text/normalizeText';
import { TEXT_SIGNALS } from './textSignals';

export interface Signal {
  id: ReasonId;
  spans: Span[];
  /** The brand that the signal concerns. */
  brand?: Brand;
}

/** A brand named within this many tokens of the start is read as the claimed sender. */
const CLAIMED_BRAND_RANGE = 12;

const PARTIAL_LINK_PATTERN = new RegExp(
  [
    String.raw`\b[a-z]{2,12}:\/\/|\b(?:javascript|data|intent):[a-z]|\bwww\.`,
    String.raw`\b[\w-]{1,63}\. (?:com|co\.uk)\b`,
    String.raw`\b[\w-]{1,63}(?: dot | \. |\.)(?:help|${[...HIGH_ABUSE_ENDINGS].join('|')})\b`,
  ].join('|'),
  'gi',
);

const SIGNAL_ID_BY_CATEGORY: Record<LinkCategory, ReasonId> = {
  official: 'officialLink',
  unknown: 'unknownLink',
  shortened: 'shortenedLink',
  redirect: 'redirectLink',
  userContent: 'userContentLink',
  ipAddress: 'ipAddressLink',
  disguised: 'disguisedLink',
  lookalike: 'lookalikeLink',
};

function findLinkSignals({ links }: Message): Signal[] {
  return [...new Set(links.map((link) => link.category))].map((category) => {
    const matchingLinks = links.filter((link) => link.category === category);
    const brand = matchingLinks[0]?.brand ?? undefined;
    return { id: SIGNAL_ID_BY_CATEGORY[category], spans: matchingLinks, brand };
  });
}

function isForeignLink(link: AssessedLink, brand: Brand): boolean {
  const siteLabel = link.host.site.split('.')[0] ?? '';
  // The brand's own site in another country, such as amazon.de, is not in the list.
  const isNamesake = link.category === 'unknown' && brand.domains?.startsWith(`${siteLabel}.`);
  return !link.isBrandOwned && !isNamesake;
}

/** Finds a message that opens with a brand's name and links only to other sites. */
function findBrandMismatch({ brandMentions, links }: Message): Signal[] {
  const [mention] = brandMentions;
  if (!mention || mention.firstTokenIndex > CLAIMED_BRAND_RANGE || links.length === 0) {
    return [];
  }
  return links.every((link) => isForeignLink(link, mention.label))
    ? [{ id: 'brandMismatch', spans: [mention, ...links], brand: mention.label }]
    : [];
}

/** Finds a From header whose address imitates a brand, or is a free mailbox under its name. */
function findSenderMismatch({ senders }: Message): Signal[] {
  for (const { address, claimedBrand } of senders) {
    if (address.brand && address.category === 'lookalike') {
      return [{ id: 'forgedSender', spans: [address], brand: address.brand }];
    }
    if (
      claimedBrand &&
      address.brand !== claimedBrand &&
      FREE_MAIL_DOMAINS.has(address.host.site)
    ) {
      return [{ id: 'forgedSender', spans: [address], brand: claimedBrand }];
    }
    if (claimedBrand && isForeignLink(address, claimedBrand)) {
      return [{ id: 'unknownSender', spans: [address], brand: claimedBrand }];
    }
  }
  return [];
}

/** Finds words that mix Latin letters with Greek or Cyrillic ones, which evades spam filters. */
function findDisguisedWords({ text, tokens }: Message): Signal[] {
  const spans = tokens.filter(({ value, start, end }) => {
    const word = text.slice(start, end);
    return value !== '_link' && /[\u0370-\u052f]/.test(word) && /[a-z]{2}/i.test(word);
  });
  return spans.length > 0 ? [{ id: 'disguisedWords', spans }] : [];
}

/** Finds what a reader could retype as a link but findAddresses cannot parse: "acme dot top". */
function findPartialLinks({ text, tokens }: Message): Signal[] {
  const isInAddress = new Array<boolean>(text.length).fill(false);
  for (const { value, start, end } of tokens) {
    isInAddress.fill(value === '_link' || value === '_email', start, end);
  }
  const spans = [...text.matchAll(PARTIAL_LINK_PATTERN)]
    .map(({ 0: match, index }) => ({ start: index, end: index + match.length }))
    .filter(({ end }) => !isInAddress[end - 1]);
  return spans.length > 0 ? [{ id: 'partialLink', spans }] : [];
}

function findTextSignals(message: Message): Signal[] {
  return (Object.keys(TEXT_SIGNALS) as TextSignalId[])
    .map((id) => ({ id, spans: TEXT_SIGNALS[id](message) }))
    .filter(({ spans }) => spans.length > 0);
}

export function findSignals(message: Message): Signal[] {
  return [
    ...findLinkSignals(message),
    ...findBrandMismatch(message),
    ...findSenderMismatch(message),
    ...findDisguisedWords(message),
    ...findPartialLinks(message),
    ...findTextSignals(message),
  ];
}
