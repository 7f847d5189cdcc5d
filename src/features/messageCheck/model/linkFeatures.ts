import { HIGH_ABUSE_ENDINGS, HOST_BAIT_WORDS } from '../../../content/messageCheck/hosts';
import type { AssessedLink } from '../links/assessLink';
import { addFeatureGroup, type Features } from './linearModel';

const NGRAM_LENGTHS = [2, 3, 4];
const MAX_PATH_LENGTH = 200;
const FLAG_VALUE = 0.35;

function getNgrams(text: string): Set<string> {
  const ngrams = new Set<string>();
  const paddedText = `^${text.replace(/\d/g, '0')}$`;
  for (const length of NGRAM_LENGTHS) {
    for (let index = 0; index + length <= paddedText.length; index++) {
      ngrams.add(paddedText.slice(index, index + length));
    }
  }
  return ngrams;
}

function countMatches(text: string, pattern: RegExp, maxCount: number): number {
  return Math.min(text.match(pattern)?.length ?? 0, maxCount);
}

/** Describes the form of a path segment: "aB3x" becomes "aA0a". */
function getShape(segment: string): string {
  const shape = segment
    .replace(/[a-z]+/g, 'a')
    .replace(/[A-Z]+/g, 'A')
    .replace(/\d+/g, '0');
  return `${shape.slice(0, 4)}${Math.min(Math.floor(Math.log2(segment.length)), 5)}`;
}

/** The scheme and "www." are left out: they say nothing about a site's owner. */
export function extractLinkFeatures({ host, path: fullPath, category }: AssessedLink): Features {
  const name = host.name.replace(/^www\./, '');
  const ownName = name.slice(0, Math.max(0, name.length - host.suffix.length - 1));
  const labels = ownName.split('.');
  const siteLabel = labels.at(-1) ?? '';
  const subdomains = labels.slice(0, -1);
  const path = fullPath.slice(0, MAX_PATH_LENGTH);
  const segments = path.split(/[/?#]/).filter((segment) => segment !== '');
  const longestConsonantRun = Math.max(...siteLabel.split(/[aeiouy\d-]/).map((run) => run.length));

  const flags = [
    `category=${category}`,
    `suffix=${host.suffix}`,
    `highAbuse=${HIGH_ABUSE_ENDINGS.has(host.suffix)}`,
    `hosted=${host.isHostedSite}`,
    `restricted=${/^(?:gov|edu|ac|nhs|sch|mil|police)\b/.test(host.suffix)}`,
    `subdomains=${Math.min(subdomains.length, 3)}`,
    `hyphens=${countMatches(siteLabel, /-/g, 3)}`,
    `subdomainHyphens=${countMatches(subdomains.join(''), /-/g, 2)}`,
    `digits=${countMatches(ownName, /\d/g, 4)}`,
    `length=${Math.min(Math.floor(siteLabel.length / 3), 8)}`,
    `consonants=${Math.min(longestConsonantRun, 6)}`,
    `rareLetters=${countMatches(siteLabel, /[jqxz]/g, 3)}`,
    `bait=${Math.min(HOST_BAIT_WORDS.filter((word) => siteLabel.includes(word)).length, 2)}`,
    `falseSuffix=${/(?:^|[.-])(?:com|gov|co|org|uk)[.-]/.test(ownName)}`,
    `segments=${Math.min(segments.length, 4)}`,
    `extension=${/\.(php|html?|aspx?|do|jsp)\b/.exec(path)?.[1] ?? ''}`,
    ...subdomains.map((label) => `sub=${label}`),
  ];
  const pathWords = [
    ...(path.toLowerCase().match(/[a-z]{2,}/g) ?? []).map((word) => `/${word}`),
    ...segments.map((segment) => `/=${getShape(segment)}`),
  ];

  const features: Features = new Map(flags.map((flag) => [flag, FLAG_VALUE]));
  addFeatureGroup(features, getNgrams(ownName), 1.5);
  addFeatureGroup(features, new Set(pathWords), 0.7);
  return features;
}
