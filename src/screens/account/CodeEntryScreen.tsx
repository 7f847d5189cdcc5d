import { useMutation } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { getProblemCode } from '../../api/errors';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import { CODE_LENGTH, extractCode } from '../../features/session/forms';
import { ErrorBanner } from '../shared/errorViews';

const RESEND_DELAY_MS = 30_000;
const CODE_PROBLEMS = [
  'codeIncorrect',
  'codeExpired',
  'codeAttemptsExceeded',
  'emailInUse',
] as const;

interface CodeEntryScreenProps {
  email: string;
  submitLabel: string;
  verifyCode(code: string): Promise<void>;
  requestCode(): Promise<void>;
}

/** Takes the six-digit code that was mailed to `email`, and submits it once it is complete. */
export function CodeEntryScreen({
  email,
  submitLabel,
  verifyCode,
  requestCode,
}: CodeEntryScreenProps) {
  const { t } = useTranslation('account');
  const toast = useToast();
  const [code, setCode] = useState('');
  const [isIncomplete, setIsIncomplete] = useState(false);
  const [canResend, setCanResend] = useState(false);

  const verification = useMutation({ mutationFn: (value: string) => verifyCode(value) });
  const resend = useMutation({
    mutationFn: () => requestCode(),
    onSuccess() {
      setCode('');
      setCanResend(false);
      verification.reset();
      toast.show(t('code.resent'));
    },
  });

  useEffect(() => {
    if (canResend) {
      return undefined;
    }
    const timer = setTimeout(() => setCanResend(true), RESEND_DELAY_MS);
    return () => clearTimeout(timer);
  }, [canResend]);

  function submitCode(value: string): void {
    setIsIncomplete(value.length < CODE_LENGTH);
    if (value.length === CODE_LENGTH && !verification.isPending) {
      verification.mutate(value);
    }
  }

  function changeCode(text: string): void {
    const value = extractCode(text);
    setCode(value);
    if (value !== code && value.length === CODE_LENGTH) {
      submitCode(value);
    }
  }

  const problem = CODE_PROBLEMS.find((known) => known === getProblemCode(verification.error));
  const isCodeSpent = problem === 'codeExpired' || problem === 'codeAttemptsExceeded';
  const isResendOffered = canResend || isCodeSpent;

  return (
    <Screen
      title={t('code.title')}
      footer={
        <Button
          label={submitLabel}
          isLoading={verification.isPending}
          onPress={() => submitCode(code)}
        />
      }
    >
      <RowGroup>
        <Row icon="mail-unread-outline" title={email} subtitle={t('code.sent')} />
      </RowGroup>
      <TextField
        label={t('code.label')}
        value={code}
        onChangeText={changeCode}
        error={isIncomplete ? t('code.incomplete') : problem && t(`code.problems.${problem}`)}
        hint={t('code.hint')}
        placeholder="••••••"
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus
        maxFontSizeMultiplier={1.3}
        style={styles.code}
      />
      {!problem && <ErrorBanner error={verification.error} onRetry={() => submitCode(code)} />}
      <ErrorBanner error={resend.error} />
      {!problem && (
        <Text variant="secondary" align="center">
          {t(isResendOffered ? 'code.missing' : 'code.missingSoon')}
        </Text>
      )}
      {isResendOffered && (
        <Button
          label={t('code.resend')}
          variant="tinted"
          isLoading={resend.isPending}
          onPress={resend.mutate}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  code: {
    fontSize: 30,
    fontWeight: '700',
    fontVariant: ['tabular-nums'],
    letterSpacing: 10,
    textAlign: 'center',
  },
});
