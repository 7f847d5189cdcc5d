import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormFields';
import { Text } from '../../../components/Text';
import { recoveryKeyFormSchema } from '../../../features/backup/recoveryKeyForm';
import { useShowError } from '../../shared/errorViews';
import { StepScreen } from '../../shared/StepScreen';
import { MONOSPACE_FONT_FAMILY } from '../monospace';
import { SECRET_INPUT_PROPS } from '../secretInputProps';
import { usePreventScreenCapture } from '../usePreventScreenCapture';

interface RecoveryKeyEntryProps {
  screenTitle: string;
  title: string;
  message: string;
  submitLabel: string;
  /** Replaces `submitLabel` while `onSubmit` runs. */
  pendingLabel?: string;
  backLabel: string;
  /** Receives a well-formed key. Resolves to the field's error message, or to null if accepted. */
  onSubmit: (recoveryKey: string) => Promise<string | null>;
  onBack: () => void;
}

/** A screen that asks for a recovery key. */
export function RecoveryKeyEntry({
  screenTitle,
  title,
  message,
  submitLabel,
  pendingLabel = submitLabel,
  backLabel,
  onSubmit,
  onBack,
}: RecoveryKeyEntryProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'recoveryKey' });
  const showError = useShowError();
  const { control, formState, handleSubmit, setError } = useForm({
    defaultValues: { recoveryKey: '' },
    resolver: zodResolver(recoveryKeyFormSchema),
  });
  usePreventScreenCapture();

  const submit = handleSubmit(async ({ recoveryKey }) => {
    const errorMessage = await onSubmit(recoveryKey).catch(showError);
    if (errorMessage) {
      setError('recoveryKey', { message: errorMessage });
    }
  });

  return (
    <StepScreen
      title={screenTitle}
      onBack={onBack}
      footer={
        <Button
          label={formState.isSubmitting ? pendingLabel : submitLabel}
          isLoading={formState.isSubmitting}
          onPress={submit}
        />
      }
    >
      <Text role="heading" variant="headline">
        {title}
      </Text>
      <Text color="textSecondary">{message}</Text>
      <FormTextField
        {...SECRET_INPUT_PROPS}
        multiline
        control={control}
        name="recoveryKey"
        label={t('label')}
        hint={t('hint')}
        autoCapitalize="characters"
        returnKeyType="done"
        submitBehavior="blurAndSubmit"
        onSubmitEditing={() => void submit()}
        style={styles.input}
      />
      <Button variant="text" label={backLabel} onPress={onBack} />
    </StepScreen>
  );
}

const styles = StyleSheet.create({
  input: { fontFamily: MONOSPACE_FONT_FAMILY, fontSize: 18 },
});
