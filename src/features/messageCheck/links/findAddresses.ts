import { PROSE_ENDINGS } from '../../../content/messageCheck/hosts';
import type { Span } from '../text/normalizeText';
import { parseHost, type Host } from './parseHost';

/** A link or an email address in a text. */
export interface Address extends Span {
  kind: 'link' | 'email';
  host: Host;
  /** What precedes `@`. In a link the browser ignores it, so it can pose as the host. */
  userInfo: string;
  /** The path, query and fragment. */
  path: string;
}

// General-purpose linkifiers skip what scams depend on: bare hosts on any ending, "user@host",
// backslashes and links joined to the preceding word.
const LABEL_CHARACTER = String.raw`[\w\-\u00c0-\u1fff]`;
const PORT_AND_PATH = String.raw`(?::\d{1,5})?(?<path>[/\\?#][^\s<>"“”]*)?`;
// The lookbehind leaves a link in a query parameter to the link that contains it.
const SCHEME_LINK_PATTERN = new RegExp(
  String.raw`https?(?<![?&]\w{1,20}=https?):[/\\]{1,3}(?:(?<userInfo>[^\s/\\?#<>]*)@)?` +
    String.raw`(?<host>\[[0-9a-f:.]{2,45}\]|(?:${LABEL_CHARACTER}|[.%\u3040-\ud7ff])+)${PORT_AND_PATH}`,
  'gi',
);
const BARE_ADDRESS_PATTERN = new RegExp(
  String.raw`(?<!${LABEL_CHARACTER})(?:(?<userInfo>[\w.+\-]{1,64})@)?` +
    String.raw`(?<host>${LABEL_CHARACTER}+(?:\.${LABEL_CHARACTER}+)+)${PORT_AND_PATH}`,
  'g',
);
const DOMAIN_LIKE_USER_PATTERN = /^www\.|\.(?:com|(?:co|gov|org)\.uk)$/i;
const LINK_INTRODUCTION_PATTERN = /(?:\b(?:visit|at|to|via|here|click|tap|open|see|on)|[:>]) $/i;
const TRAILING_PUNCTUATION = `.,;:!?'*)]}`;

function trimTrailing(text: string, characters: string): string {
  let end = text.length;
  while (end > 0 && characters.includes(text.charAt(end - 1))) {
    end--;
  }
  return text.slice(0, end);
}

function decodePercentEscapes(text: string): string {
  return text.replace(/%([2-7][0-9a-f])/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
}

function readAddress(match: RegExpMatchArray): Address {
  const { userInfo = '', host = '', path = '' } = match.groups ?? {};
  const start = match.index ?? 0;
  return {
    kind: 'link',
    start,
    end: start + trimTrailing(match[0], TRAILING_PUNCTUATION).length,
    host: parseHost(trimTrailing(decodePercentEscapes(host), '.-_')),
    userInfo,
    path: trimTrailing(path, TRAILING_PUNCTUATION),
  };
}

/** Whether `address` is two words with no space after the full stop, as in "done.call me". */
function isProse(address: Address, text: string): boolean {
  const { host, path, start, end } = address;
  const isWholeText = text.length <= end - start + 2;
  return (
    path === '' &&
    !isWholeText &&
    /^(?!www\.)[a-z.]+$/.test(host.name) &&
    PROSE_ENDINGS.has(host.suffix) &&
    !LINK_INTRODUCTION_PATTERN.test(text.slice(Math.max(0, start - 8), start))
  );
}

/** Drops a word joined to the host by a full stop, as in "example.com.Thanks". */
function dropJoinedWord(address: Address, typedHost: string): Address {
  const hostEnd = typedHost.lastIndexOf('.');
  const userInfoLength = address.userInfo === '' ? 0 : address.userInfo.length + 1;
  const end = address.start + userInfoLength + hostEnd;
  return { ...address, end, host: parseHost(typedHost.slice(0, hostEnd)), path: '' };
}

function readBareAddress(match: RegExpMatchArray, text: string): Address | null {
  let address = readAddress(match);
  if (address.host.isIpAddress) {
    // A one-digit first part without a path is more often a version number.
    const isDottedQuad = /^\d{1,3}(?:\.\d{1,3}){3}$/.test(address.host.name);
    return isDottedQuad && (address.path !== '' || /^\d\d/.test(address.host.name))
      ? address
      : null;
  }
  if (!address.host.hasKnownSuffix) {
    address = dropJoinedWord(address, match.groups?.host ?? '');
  }
  const { host, userInfo, path } = address;
  if (!host.hasKnownSuffix || !host.name.includes('.') || /^[\d.]+\.[ap]m$/.test(host.name)) {
    return null;
  }
  if (userInfo !== '') {
    const isLink = path.startsWith('/') || DOMAIN_LIKE_USER_PATTERN.test(userInfo);
    return { ...address, kind: isLink ? 'link' : 'email' };
  }
  return isProse(address, text) ? null : address;
}

/** Finds the links and email addresses of normalized `text`, in order and without overlap. */
export function findAddresses(text: string): Address[] {
  const schemeLinks = [...text.matchAll(SCHEME_LINK_PATTERN)]
    .map(readAddress)
    .filter((link) => link.host.name !== '');
  const remainingText = text.replace(SCHEME_LINK_PATTERN, (link) => ' '.repeat(link.length));
  const bareAddresses = [...remainingText.matchAll(BARE_ADDRESS_PATTERN)]
    .map((match) => readBareAddress(match, text))
    .filter((address) => address !== null);

  return [...schemeLinks, ...bareAddresses].sort((left, right) => left.start - right.start);
}

/** Returns the host of a link that is embedded in the path of `link`, as redirectors have. */
export function findEmbeddedHost(link: Address): Host | null {
  const path = decodePercentEscapes(decodePercentEscapes(link.path));
  const typedHost = /(?:https?:\/\/?|=\/\/|\/amp\/s\/)([\w-]+(?:\.[\w-]+)+)/i.exec(path)?.[1];
  return typedHost === undefined ? null : parseHost(typedHost);
}
