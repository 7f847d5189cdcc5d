import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';
import { emailAddressSchema } from '../session/forms';

const MAX_NAME_LENGTH = 60;

const t = i18n.getFixedT(null, 'profiles');

/** Turns each run of white space and control characters into one space, and trims `text`. */
function normalizeName(text: string): string {
  return text.replace(/[\s\p{Cc}\u200B]+/gu, ' ').trim();
}

export const profileFormSchema = z
  .object({
    owner: z.enum(['self', 'other']),
    displayName: z
      .string()
      .check(
        z.overwrite(normalizeName),
        z.minLength(1, t('form.nameMissing')),
        z.maxLength(MAX_NAME_LENGTH, t('form.nameTooLong', { maxLength: MAX_NAME_LENGTH })),
      ),
    ageGroup: z.enum(['adult', 'child']),
    hasConsent: z.boolean(),
  })
  .check(
    z.refine(({ owner, hasConsent }) => owner === 'self' || hasConsent, {
      path: ['hasConsent'],
      error: t('form.consentMissing'),
    }),
  );

export type ProfileFormValues = z.infer<typeof profileFormSchema>;

export function getProfileDraftId(profileId: string): string {
  return `profile:${profileId}`;
}

export function getEmailDraftId(profileId: string): string {
  return `email:${profileId}`;
}

export const addEmailFormSchema = z.object({
  profileId: z.string(),
  address: emailAddressSchema,
  hasPermission: z.boolean().check(z.refine(Boolean, t('addEmail.permissionMissing'))),
});
