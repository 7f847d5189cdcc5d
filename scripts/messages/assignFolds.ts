import { createHash } from 'node:crypto';
import type { Message } from '../../src/features/messageCheck/parseMessage';
import type { LabelledRow } from './readRows';

const CAMPAIGN_PREFIX_LENGTH = 5;
const TEMPLATE_TOKEN_COUNT = 4;

/** Returns what `row` shares with its near-copies: a brand, template, opening or host prefix. */
function getGroupKey(row: LabelledRow, { tokens, links, brandMentions }: Message): string {
  const [link] = links;
  if (row.kind === 'url' && link) {
    return link.brand && link.category === 'lookalike'
      ? link.brand.name
      : link.host.site.slice(0, CAMPAIGN_PREFIX_LENGTH);
  }
  const opening = tokens.slice(0, TEMPLATE_TOKEN_COUNT).map(({ value }) => value);
  // One service wrote most of these templates.
  const service = row.source === 'uk-templates' ? row.source : undefined;
  return row.template ?? service ?? brandMentions[0]?.label.name ?? opening.join(' ');
}

/** Returns a fold index below `foldCount` that is the same for every row of a group. */
export function assignFold(row: LabelledRow, message: Message, foldCount: number): number {
  const hash = createHash('sha256').update(getGroupKey(row, message)).digest();
  return hash.readUInt32BE() % foldCount;
}
