/** The check-up's areas in weight order, which breaks ties in the action plan. */
export const AREAS = ['breaches', 'passwords', 'twoStep', 'device', 'phone', 'social'] as const;

export type Area = (typeof AREAS)[number];

export const SOCIAL_APPS = [
  'facebook',
  'instagram',
  'whatsapp',
  'tiktok',
  'snapchat',
  'x',
  'linkedin',
] as const;

export type SocialApp = (typeof SOCIAL_APPS)[number];

export const SOCIAL_APP_NAMES: Record<SocialApp, string> = {
  facebook: 'Facebook',
  instagram: 'Instagram',
  whatsapp: 'WhatsApp',
  tiktok: 'TikTok',
  snapchat: 'Snapchat',
  x: 'X',
  linkedin: 'LinkedIn',
};
