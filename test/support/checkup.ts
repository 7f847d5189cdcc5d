import { updateResponses } from '../../src/features/checkup/storage';
import type { Responses } from '../../src/features/checkup/types';
import { OWN_PROFILE_ID, profileCollection } from '../../src/features/profiles/localProfile';
import { NOW } from '../fixtures/checkup';
import { createPhone, openDatabase, type Phone, type RunningApp } from './renderApp';

export const MANAGED_PROFILE = {
  id: '6f1c3c1e-5d0b-4b6e-9a57-0d1f6a3b2c11',
  displayName: 'Nan',
  isAdult: true,
  createdAt: NOW.toISOString(),
};

/** Returns an offline phone whose clock reads NOW, and which stores the owner's `responses`. */
export async function createCheckupPhone(responses?: Responses): Promise<Phone> {
  const phone = createPhone();
  phone.clock.setNow(NOW);
  if (responses) {
    await storeResponses(phone, responses);
  }
  return phone;
}

export async function storeResponses(
  phone: Phone,
  responses: Responses,
  profileId = OWN_PROFILE_ID,
): Promise<void> {
  await updateResponses(await openDatabase(phone), profileId, () => responses);
}

export async function storeManagedProfile(phone: Phone): Promise<void> {
  await (await openDatabase(phone)).put(profileCollection, MANAGED_PROFILE);
}

export async function selectProfile(app: RunningApp, name: string): Promise<void> {
  await app.press('Change person');
  await app.press(name, 'radio');
}

/** Chooses the option that starts with `label` and saves it. */
export async function answerQuestion(app: RunningApp, label: string): Promise<void> {
  await app.press(label, 'radio');
  await app.press(/^(Next|Finish)$/);
}

/** Finds the Check-up tab's card for `areaTitle`, whose name includes its level. */
export function findAreaCard(app: RunningApp, areaTitle: string) {
  return app.findByRole('button', { name: new RegExp(`^${areaTitle}`) });
}

export function findScore(app: RunningApp, score: number) {
  return app.findByLabelText(`Score: ${score} out of 100`);
}
