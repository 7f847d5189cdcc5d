import { toASCII, toUnicode } from 'punycode/';
import { parse } from 'tldts';

const MAX_HOST_LENGTH = 253;
const RESERVED_SUFFIXES = ['example', 'test'];
/** Browsers read decimal, octal and hexadecimal hosts as IPv4 addresses. */
const IP_ADDRESS_PATTERN =
  /^(?:(?:0x[0-9a-f]+|\d+)(?:\.(?:0x[0-9a-f]+|\d+)){0,3}|\[[0-9a-f:.]+\])$/;

export interface Host {
  /** Lower-case ASCII, with international labels in punycode. */
  name: string;
  /** `name` with punycode decoded, as a browser may draw it. */
  unicodeName: string;
  /** The part that its owner controls: `x.pages.dev` for `a.x.pages.dev`. `name` if it has none. */
  site: string;
  /** The public suffix of `site`, such as `co.uk` or `pages.dev`. Empty for an IP address. */
  suffix: string;
  /** The domain that a registry holds: `pages.dev` for `a.x.pages.dev`. */
  registrableDomain: string | null;
  isIpAddress: boolean;
  hasKnownSuffix: boolean;
  /** Whether `site` is a subdomain that a hosting service gives to its customers. */
  isHostedSite: boolean;
}

function decodeHostName(name: string): string {
  try {
    return toUnicode(name);
  } catch {
    // Invalid punycode has no Unicode form, and browsers show it as typed.
    return name;
  }
}

/** Parses `typedHost`, which has no scheme, port or path. Expo's `URL` cannot: it lacks IDNA. */
export function parseHost(typedHost: string): Host {
  const name = toASCII(typedHost.slice(-MAX_HOST_LENGTH).toLowerCase());
  const isIpAddress = IP_ADDRESS_PATTERN.test(name);
  const registry = parse(name, { extractHostname: false, detectIp: false });
  const owner = parse(name, { extractHostname: false, detectIp: false, allowPrivateDomains: true });
  const hasKnownSuffix =
    registry.isIcann === true || RESERVED_SUFFIXES.includes(registry.publicSuffix ?? '');

  return {
    name,
    unicodeName: decodeHostName(name),
    site: isIpAddress ? name : (owner.domain ?? name),
    suffix: isIpAddress ? '' : (owner.publicSuffix ?? ''),
    registrableDomain: hasKnownSuffix ? registry.domain : null,
    isIpAddress,
    hasKnownSuffix,
    isHostedSite: owner.isPrivate === true && owner.domain !== null,
  };
}
