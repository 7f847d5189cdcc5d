import * as z from 'zod/mini';
import { getProblemCode } from '../../api/errors';
import { i18n } from '../../locales/i18n';

// The server decides what is a website, an email address or a phone number, because the verdict
// depends on reading each exactly as it compares them. These schemas hold the API's length limits.

const t = i18n.getFixedT(null, 'firmCheck', 'errors');

function createTextSchema(maxLength: number) {
  return z.string().check(z.trim(), z.maxLength(maxLength, t('tooLong', { maxLength })));
}

const websiteSchema = createTextSchema(2048);

export const searchFormSchema = z.object({
  query: createTextSchema(160).check(
    z.minLength(2, t('invalidQuery')),
    z.regex(/[\p{L}\d]/u, t('invalidQuery')),
  ),
});

export const contactFormSchema = z.object({
  website: websiteSchema,
  email: createTextSchema(320),
  phone: createTextSchema(40),
});

type ContactFormValues = z.output<typeof contactFormSchema>;

const EMAIL_PATTERN = /^[^\s@/]+@[^\s@]+$/;
const WEBSITE_PATTERN = /^(https?:\/\/\S+|([\w-]{2,}\.)+[a-z]{2,}(\/\S*)?)$/i;
const PHONE_PATTERN = /^[+0(][\d\s()+-]{10,}$/;

/** Returns the contact form's initial values. A search `query` that is a contact detail fills its field. */
export function getInitialContact(query = ''): ContactFormValues {
  const getMatchingText = (pattern: RegExp) => (pattern.test(query) ? query : '');
  return {
    website: getMatchingText(WEBSITE_PATTERN),
    email: getMatchingText(EMAIL_PATTERN),
    phone: getMatchingText(PHONE_PATTERN),
  };
}

export const domainFormSchema = z.object({
  domain: websiteSchema.check(z.minLength(1, t('invalidWebsite'))),
});

export interface FieldError {
  field: keyof ContactFormValues;
  message: string;
}

/** Returns the field that the server refused, if that is what `error` reports. */
export function findFieldError(error: unknown): FieldError | undefined {
  const code = getProblemCode(error);
  switch (code) {
    case 'invalidWebsite':
      return { field: 'website', message: t(code) };
    case 'invalidEmail':
      return { field: 'email', message: t(code) };
    case 'invalidPhone':
      return { field: 'phone', message: t(code) };
    default:
      return undefined;
  }
}
