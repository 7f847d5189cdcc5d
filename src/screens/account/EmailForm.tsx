import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { emailFormSchema } from '../../features/session/forms';
import { EMAIL_INPUT_PROPS } from '../shared/emailInputProps';
import { ErrorBanner } from '../shared/errorViews';

interface EmailFormProps {
  label: string;
  initialEmail?: string;
  requestCode(email: string): Promise<void>;
  onCodeSent(email: string): void;
}

/** Asks for an address and has a one-time code mailed to it. */
export function EmailForm({ label, initialEmail = '', requestCode, onCodeSent }: EmailFormProps) {
  const { t } = useTranslation('account');
  const { control, handleSubmit } = useForm({
    defaultValues: { email: initialEmail },
    resolver: zodResolver(emailFormSchema),
  });
  const request = useMutation({
    mutationFn: (email: string) => requestCode(email),
    onSuccess: (_result, email) => onCodeSent(email),
  });
  const submit = handleSubmit(({ email }) => request.mutate(email));

  return (
    <>
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        control={control}
        name="email"
        label={label}
        returnKeyType="send"
        onSubmitEditing={() => void submit()}
      />
      <ErrorBanner error={request.error} onRetry={submit} />
      <Button label={t('signIn.sendCode')} onPress={submit} isLoading={request.isPending} />
    </>
  );
}
