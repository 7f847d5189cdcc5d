import { BREACH_GUIDES } from './breachGuides';
import { DEVICE_GUIDES } from './deviceGuides';
import { LOGIN_GUIDES } from './loginGuides';
import { PHONE_NUMBER_GUIDES } from './phoneNumberGuides';
import { SOCIAL_APP_GUIDES, SOCIAL_HABIT_GUIDES } from './socialGuides';
import type { Guide } from './types';

const GUIDES_BY_ID = {
  ...BREACH_GUIDES,
  ...LOGIN_GUIDES,
  ...DEVICE_GUIDES,
  ...PHONE_NUMBER_GUIDES,
  ...SOCIAL_APP_GUIDES,
  ...SOCIAL_HABIT_GUIDES,
};

export type GuideId = keyof typeof GUIDES_BY_ID;

export const GUIDES: Record<GuideId, Guide> = GUIDES_BY_ID;

export const GUIDE_IDS = Object.keys(GUIDES) as GuideId[];
