import type { Schemas } from '../../api/types';
import { ADVICE, type AdviceContent, type AdviceId } from '../../content/breaches/advice';
import { getDataCategory, sortDataClasses } from './dataClasses';

type Breach = Schemas['Breach'];

export interface Advice extends AdviceContent {
  id: AdviceId;
}

/** Where the data came from. Only `site` names an organisation that the user may have dealt with. */
export type BreachOrigin = 'site' | 'malware' | 'spamList' | 'fabricated' | 'unknownSite';

export function getBreachOrigin(breach: Breach): BreachOrigin {
  if (breach.isSpamList) {
    return 'spamList';
  }
  if (breach.isMalware || breach.isStealerLog) {
    return 'malware';
  }
  if (breach.isFabricated) {
    return 'fabricated';
  }
  return breach.domain ? 'site' : 'unknownSite';
}

function getPasswordAdviceIds(breach: Breach): AdviceId[] {
  const origin = getBreachOrigin(breach);
  if (origin === 'malware') {
    return ['emailPasswordAfterMalware', 'infectedDevice', 'savedPasswords', 'twoStep'];
  }
  if (!breach.dataClasses.some((dataClass) => getDataCategory(dataClass) === 'password')) {
    return [];
  }
  return ['emailPassword', origin === 'site' ? 'sitePassword' : 'reusedPasswords', 'twoStep'];
}

/** Returns what to do about `breach`: passwords first, then its other data, worst first. */
export function getAdvice(breach: Breach): Advice[] {
  const dataAdviceIds = sortDataClasses(breach.dataClasses)
    .map(getDataCategory)
    .filter((category) => category !== 'password' && category !== 'other');
  const ids = new Set<AdviceId>([
    ...getPasswordAdviceIds(breach),
    ...dataAdviceIds,
    'followUpScams',
  ]);
  return [...ids].map((id) => ({
    ...ADVICE[id],
    id,
    title: ADVICE[id].title.replace('{site}', () => breach.title),
  }));
}

/** Returns the one step that a list shows: the site's own password if it leaked, else the first. */
export function getHeadlineAdvice(breach: Breach): Advice | undefined {
  const advice = getAdvice(breach);
  return advice.find(({ id }) => id === 'sitePassword') ?? advice[0];
}
