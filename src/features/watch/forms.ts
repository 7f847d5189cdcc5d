import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';

export const consentFormSchema = z.object({
  hasAgreed: z.boolean().check(z.refine(Boolean, i18n.t('watch:consent.agreementMissing'))),
});
