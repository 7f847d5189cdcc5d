import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';
import { parseRecoveryKey, RECOVERY_KEY_LENGTH } from './recoveryKey';

/** Its output holds the canonical key. */
export const recoveryKeyFormSchema = z.object({
  recoveryKey: z.pipe(
    z.string(),
    z.transform((text, context) => {
      const result = parseRecoveryKey(text);
      if ('recoveryKey' in result) {
        return result.recoveryKey;
      }
      const message = i18n.t(`tools:recoveryKey.problems.${result.problem}`, {
        length: RECOVERY_KEY_LENGTH,
      });
      context.issues.push({ code: 'custom', message, input: text });
      return z.NEVER;
    }),
  ),
});
