import { CONTACTS, type Contact, type ContactId } from '../../content/scamHelp/contacts';
import {
  GUIDE_STEPS,
  MONEY_LOST,
  type GuideStep,
  type Situation,
} from '../../content/scamHelp/guideSteps';
import type { Region } from '../../content/scamHelp/regions';
import { RIGHTS_TOPICS, type RightsTopicId } from '../../content/scamHelp/rights';
import type { CaseMethod } from './records';

/** While `region` is unknown, the routes of every region show. */
function servesRegion({ regions }: { regions?: readonly Region[] }, region: Region | null) {
  return !regions || !region || regions.includes(region);
}

function fitsSituations(
  step: Pick<GuideStep, 'situations' | 'isDefault'>,
  situations: readonly Situation[],
): boolean {
  if (!step.situations) {
    return true;
  }
  return situations.length === 0
    ? step.isDefault === true
    : step.situations.some((situation) => situations.includes(situation));
}

export function listGuideSteps(situations: readonly Situation[], region: Region | null) {
  return GUIDE_STEPS.filter(
    (step) => fitsSituations(step, situations) && servesRegion(step, region),
  );
}

export function listRightsTopicIds(situations: readonly Situation[]): RightsTopicId[] {
  return (Object.keys(RIGHTS_TOPICS) as RightsTopicId[]).filter((topicId) =>
    fitsSituations({ ...RIGHTS_TOPICS[topicId], isDefault: true }, situations),
  );
}

export function listContacts(contactIds: readonly ContactId[], region: Region | null): Contact[] {
  return contactIds.map((id) => CONTACTS[id]).filter((contact) => servesRegion(contact, region));
}

/** Adds or removes `situation`. "Only clicked a link" excludes every other situation. */
export function toggleSituation(
  situations: readonly Situation[],
  situation: Situation,
): Situation[] {
  if (situations.includes(situation)) {
    return situations.filter((other) => other !== situation);
  }
  return situation === 'clickedOnly'
    ? [situation]
    : [...situations.filter((other) => other !== 'clickedOnly'), situation];
}

/** Returns the method that `situations` imply, or null if they leave it open. */
export function inferCaseMethod(situations: readonly Situation[]): CaseMethod | null {
  const [firstLoss, ...otherLosses] = MONEY_LOST.filter((loss) => situations.includes(loss));
  if (firstLoss === undefined) {
    return situations.includes('clickedOnly') ? 'none' : null;
  }
  const isUnambiguous =
    otherLosses.length === 0 && (firstLoss === 'transfer' || firstLoss === 'card');
  return isUnambiguous ? firstLoss : null;
}

const SITUATIONS_BY_METHOD: Record<CaseMethod, readonly Situation[]> = {
  transfer: ['transfer'],
  card: ['card'],
  directDebit: ['moneyTaken'],
  paypal: ['otherPayment'],
  other: ['otherPayment'],
  none: [],
};

/** Returns the situations that `method` implies, for a user who skipped the guide's question. */
export function inferSituations(method: CaseMethod): Situation[] {
  return [...SITUATIONS_BY_METHOD[method]];
}
