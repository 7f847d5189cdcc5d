import type { Brand } from '../../../content/messageCheck/brands';
import {
  LINK_SHORTENERS,
  USER_CONTENT_DOMAINS,
  USER_CONTENT_LABELS,
} from '../../../content/messageCheck/hosts';
import { foldText } from '../text/foldText';
import { findEmbeddedHost, type Address } from './findAddresses';
import { findDomainOwner, findImitatedBrand } from './findBrand';
import type { Host } from './parseHost';

/** What a link's address alone says about its owner, worst first. */
export const LINK_CATEGORIES = [
  'disguised',
  'lookalike',
  'ipAddress',
  'redirect',
  'shortened',
  'userContent',
  'unknown',
  'official',
] as const;

export type LinkCategory = (typeof LINK_CATEGORIES)[number];

export interface AssessedLink extends Address {
  category: LinkCategory;
  /** The brand that owns the host or, for a look-alike, that it imitates. */
  brand: Brand | null;
  /** Whether `brand` lists the host, confirmed or not. */
  isBrandOwned: boolean;
}

const PUBLIC_BODY_PATTERN = /(?:^|\.)(?:gov|nhs|police)\.uk$/;
const REDIRECT_PATH_PATTERN =
  /^\/(?:url|amp|aclk|link|forms)\b|[?&](?:redirect\w*|url|goto|continue|next|u|client_id)=/i;

/** Whether `host` reads as Latin but has Greek, Cyrillic, Armenian or phonetic letters. */
function hasLookalikeLetters({ unicodeName }: Host): boolean {
  return (
    /[\u0250-\u058f\u1d00-\u1d7f]/.test(unicodeName) && /^[\w.-]+$/.test(foldText(unicodeName))
  );
}

function categorizeUnlistedHost(host: Host): LinkCategory {
  if (host.isIpAddress) {
    return 'ipAddress';
  }
  if (LINK_SHORTENERS.has(host.name.replace(/^www\./, ''))) {
    return 'shortened';
  }
  const isUserContent = host.isHostedSite || USER_CONTENT_DOMAINS.has(host.registrableDomain ?? '');
  return isUserContent ? 'userContent' : 'unknown';
}

function isRedirect(link: Address): boolean {
  const target = findEmbeddedHost(link);
  return target ? target.site !== link.host.site : REDIRECT_PATH_PATTERN.test(link.path);
}

/** Whether `link`, on a brand's own domain, is a page such as a payment request or forum post. */
function isCustomerPage({ host, path }: Address): boolean {
  const subdomains = host.name.slice(0, -host.site.length).split('.');
  const [, firstSegment = ''] = path.toLowerCase().split(/[/\\?#]+/);
  return (
    !PUBLIC_BODY_PATTERN.test(host.name) &&
    [...subdomains, firstSegment].some((label) => USER_CONTENT_LABELS.has(label))
  );
}

export function assessLink(link: Address): AssessedLink {
  const { host } = link;
  const owner = findDomainOwner(host);
  const brand = owner?.brand ?? findImitatedBrand(host);

  function getCategory(): LinkCategory {
    if ((link.kind === 'link' && link.userInfo !== '') || hasLookalikeLetters(host)) {
      return 'disguised';
    }
    if (!owner) {
      return brand ? 'lookalike' : categorizeUnlistedHost(host);
    }
    if (isRedirect(link)) {
      return 'redirect';
    }
    if (owner.list === 'userContentDomains' || isCustomerPage(link)) {
      return 'userContent';
    }
    return owner.list === 'domains' ? 'official' : 'unknown';
  }

  return { ...link, category: getCategory(), brand, isBrandOwned: owner !== null };
}
