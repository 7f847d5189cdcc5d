import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';

export const MAX_NAME_LENGTH = 120;
export const MAX_TEXT_LENGTH = 10_000;

/** Trimmed text of up to `maxLength` characters. */
export function createOptionalTextSchema(maxLength: number) {
  const message = i18n.t('tools:form.tooLong', { maxLength: maxLength.toLocaleString('en-GB') });
  return z.string().check(z.trim(), z.maxLength(maxLength, message));
}

export function createRequiredTextSchema(maxLength: number, emptyMessage: string) {
  return createOptionalTextSchema(maxLength).check(z.minLength(1, emptyMessage));
}
