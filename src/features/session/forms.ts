import * as z from 'zod/mini';
import { isEmailAddress, normalizeEmailAddress } from '../../format/emailAddress';
import { i18n } from '../../locales/i18n';

export const CODE_LENGTH = 6;

/** An address as typed or pasted. The output is normalised. */
export const emailAddressSchema = z
  .string()
  .check(
    z.overwrite(normalizeEmailAddress),
    z.refine(isEmailAddress, i18n.t('errors:invalidEmail.message')),
  );

export const emailFormSchema = z.object({ email: emailAddressSchema });

/** Returns the code in `text`, which may be spaced digits or a whole pasted email. */
export function extractCode(text: string): string {
  const code = /(?<!\d)\d{3}[\s-]?\d{3}(?!\d)/.exec(text)?.[0] ?? text;
  return code.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
