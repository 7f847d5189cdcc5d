import { LINK_CATEGORIES, type AssessedLink, type LinkCategory } from './assessLink';
import { findEmbeddedHost } from './findAddresses';

/** Where a link really goes. It has no path, so it cannot be opened or reveal a token. */
export interface LinkDestination {
  /** In ASCII, so that look-alike letters show. */
  site: string;
  category: LinkCategory;
  brandName: string | null;
  /** The site that a redirect names as its target. */
  redirectSite: string | null;
  /** The domain to look up, or null where that would say nothing about the page. */
  checkableDomain: string | null;
}

function describeLink(link: AssessedLink): LinkDestination {
  const { host, category, brand } = link;
  const target = category === 'redirect' ? findEmbeddedHost(link) : null;
  const destination = target ?? host;
  // The registration of a shortener or a publishing service says nothing about one of its pages.
  const isSharedDomain =
    category === 'shortened' ||
    (category === 'userContent' && !host.isHostedSite) ||
    (category === 'redirect' && target === null);
  return {
    // A suffix that is itself a website, such as nhs.uk, leaves "www" as the owner's label.
    site: host.site.replace(/^www\./, ''),
    category,
    brandName: brand?.name ?? null,
    redirectSite: target?.site ?? null,
    checkableDomain:
      isSharedDomain || destination.registrableDomain === null ? null : destination.site,
  };
}

/** Returns one destination for each site of `links`, worst first. */
export function describeLinks(links: AssessedLink[]): LinkDestination[] {
  const destinationBySite = new Map<string, LinkDestination>();
  for (const category of LINK_CATEGORIES) {
    for (const link of links) {
      if (link.category === category && !destinationBySite.has(link.host.site)) {
        destinationBySite.set(link.host.site, describeLink(link));
      }
    }
  }
  return [...destinationBySite.values()];
}
