import { findRiskiestLink, isBareLink } from '../../src/features/messageCheck/assessMessage';
import type { LinearModel, Models } from '../../src/features/messageCheck/model/linearModel';
import { extractLinkFeatures } from '../../src/features/messageCheck/model/linkFeatures';
import { extractTextFeatures } from '../../src/features/messageCheck/model/textFeatures';
import { parseMessage, type Message } from '../../src/features/messageCheck/parseMessage';
import { findSignals } from '../../src/features/messageCheck/signals/findSignals';
import { normalizeText } from '../../src/features/messageCheck/text/normalizeText';
import { assignFold } from './assignFolds';
import { fitLinearModel, type FitOptions, type Sample } from './fitLinearModel';
import type { LabelledRow } from './readRows';
import { isBusinessText, isConversationalScam } from './segments';

export interface ParsedRow {
  row: LabelledRow;
  message: Message;
}

const LINK_OPTIONS: FitOptions = { regularization: 0.1, minSampleCount: 3, maxFeatureCount: 8000 };
const TEXT_OPTIONS: FitOptions = {
  regularization: 0.06,
  minSampleCount: 3,
  maxFeatureCount: 14_000,
};
const STACKING_FOLD_COUNT = 3;
/** Business texts and link-less scams are rare in public data and common on users' phones. */
const RARE_SEGMENT_WEIGHT = 1.5;

export function parseRow(row: LabelledRow): ParsedRow {
  return { row, message: parseMessage(normalizeText(row.text).text) };
}

function trainLinkModel(rows: ParsedRow[]): LinearModel {
  const sampleBySite = new Map<string, Sample>();
  for (const { row, message } of rows) {
    const isScam = row.label === 'scam';
    // Scam emails also link to real sites, in their footers.
    const links = isScam && row.kind === 'email' ? [] : message.links;
    for (const link of links.filter(({ category }) => category !== 'shortened')) {
      if (
        !(isScam && link.isBrandOwned) &&
        (row.kind === 'url' || !sampleBySite.has(link.host.site))
      ) {
        sampleBySite.set(link.host.site, {
          features: extractLinkFeatures(link),
          isScam,
          weight: row.kind === 'url' ? 1 : 0.5,
        });
      }
    }
  }
  return fitLinearModel([...sampleBySite.values()], LINK_OPTIONS);
}

function createTextSample({ row, message }: ParsedRow, linkModel: LinearModel): Sample {
  const linkScore = findRiskiestLink(message, linkModel)?.score ?? null;
  return {
    features: extractTextFeatures(message, findSignals(message), linkScore),
    isScam: row.label === 'scam',
    weight: isBusinessText(row) || isConversationalScam(row) ? RARE_SEGMENT_WEIGHT : 1,
  };
}

export function trainModels(rows: ParsedRow[]): Models {
  // The text model must learn how far to trust link scores for hosts that the link model has not
  // seen, so each row is scored by a link model that was trained without it.
  const folds = rows.map(({ row, message }) => assignFold(row, message, STACKING_FOLD_COUNT));
  const textSamples = Array.from({ length: STACKING_FOLD_COUNT }, (_, fold) => {
    const linkModel = trainLinkModel(rows.filter((_, index) => folds[index] !== fold));
    return rows
      .filter(({ message }, index) => folds[index] === fold && !isBareLink(message))
      .map((row) => createTextSample(row, linkModel));
  }).flat();

  return { link: trainLinkModel(rows), text: fitLinearModel(textSamples, TEXT_OPTIONS) };
}
