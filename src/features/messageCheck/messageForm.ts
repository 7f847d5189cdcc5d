import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';
import { MAX_MESSAGE_LENGTH } from './checkMessage';

export const messageFormSchema = z.object({
  text: z.string().check(
    z.trim(),
    z.minLength(1, { error: () => i18n.t('messageCheck:form.empty') }),
    z.maxLength(MAX_MESSAGE_LENGTH, {
      error: () =>
        i18n.t('messageCheck:form.tooLong', {
          maxLength: MAX_MESSAGE_LENGTH.toLocaleString('en-GB'),
        }),
    }),
  ),
});

export type MessageFormValues = z.infer<typeof messageFormSchema>;
