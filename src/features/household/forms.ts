import * as z from 'zod/mini';
import { i18n } from '../../locales/i18n';
import { profileFormSchema } from '../profiles/forms';
import { INVITE_CODE_LENGTH, readCodeCharacters, splitInviteCode } from './inviteCode';

const t = i18n.getFixedT(null, 'household', 'join');

function describeCodeProblem(text: string): string | undefined {
  const length = readCodeCharacters(text)?.length;
  if (length === undefined) {
    return t('invalidCharacters');
  }
  if (length === 0) {
    return t('codeMissing');
  }
  return length === INVITE_CODE_LENGTH
    ? undefined
    : t('wrongLength', { expectedLength: INVITE_CODE_LENGTH, length });
}

export const codeFormSchema = z.object({
  code: z.pipe(
    z.string().check(
      z.refine((text) => describeCodeProblem(text) === undefined, {
        error: ({ input }) => describeCodeProblem(String(input)),
      }),
    ),
    z.transform((text) => splitInviteCode(readCodeCharacters(text) ?? '')),
  ),
});

export const nameFormSchema = z.object({ displayName: profileFormSchema.shape.displayName });

export const joinFormSchema = z.extend(nameFormSchema, {
  ageGroup: z.enum(['adult', 'child'], t('ageMissing')),
});

export type JoinFormValues = z.infer<typeof joinFormSchema>;
