import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { FormTextField } from '../../../components/FormFields';
import { Screen } from '../../../components/Screen';
import { useToast } from '../../../components/ToastProvider';
import { parseCodeBlock } from '../../../features/vault/codeBlock';
import { useItemForm } from '../../../features/vault/useItemForm';
import { useServices } from '../../../platform/ServicesContext';
import { DraftNotice } from '../../shared/DraftNotice';
import { ErrorBanner, useShowError } from '../../shared/errorViews';
import { MONOSPACE_FONT_FAMILY } from '../monospace';
import { SECRET_INPUT_PROPS } from '../secretInputProps';
import { useUnlockedVault, type VaultScreenProps } from './vaultContext';

export function VaultItemFormScreen({ navigation, route }: VaultScreenProps<'VaultItemForm'>) {
  const { t } = useTranslation('tools');
  const itemId = route.params?.itemId;
  const { clipboard } = useServices();
  const toast = useToast();
  const showError = useShowError();
  const { form, isDraftRestored, discardDraft, saveItem, writeError, setWriteError } = useItemForm(
    useUnlockedVault(),
    itemId,
  );
  const { control } = form;
  const codeBlock = useWatch({ control, name: 'codeBlock' });

  const submit = form.handleSubmit((values) =>
    saveItem(values).then(() => {
      toast.show(t('vault.form.saved'));
      navigation.goBack();
    }, setWriteError),
  );

  async function pasteCodes(): Promise<void> {
    const text = (await clipboard.getText()).trim();
    if (text === '') {
      toast.show(t('vault.form.clipboardEmpty'));
      return;
    }
    form.setValue('codeBlock', `${codeBlock.trim()}\n${text}`.trim(), { shouldValidate: true });
  }

  function describeCodes(): string {
    const { codes, otherLines } = parseCodeBlock(codeBlock);
    if (codes.length === 0) {
      return t('vault.form.codesHint');
    }
    const found = t('vault.form.found', { count: codes.length });
    return otherLines.length === 0
      ? found
      : `${found} ${t('vault.form.otherLines', { count: otherLines.length })}`;
  }

  return (
    <Screen
      title={t(itemId ? 'vault.form.editTitle' : 'vault.add')}
      footer={
        <>
          <ErrorBanner error={writeError} />
          <Button
            label={t('vault.form.save')}
            isLoading={form.formState.isSubmitting}
            onPress={submit}
          />
        </>
      }
    >
      {isDraftRestored && <DraftNotice discardDraft={discardDraft} />}
      <FormTextField
        control={control}
        name="label"
        label={t('vault.form.label')}
        placeholder={t('vault.form.labelPlaceholder')}
        autoCapitalize="words"
        autoComplete="off"
      />
      <FormTextField
        {...SECRET_INPUT_PROPS}
        control={control}
        name="username"
        label={t('vault.form.username')}
        inputMode="email"
      />
      <FormTextField
        {...SECRET_INPUT_PROPS}
        multiline
        control={control}
        name="codeBlock"
        label={t('vault.form.codes')}
        hint={describeCodes()}
        style={styles.codes}
      />
      <Button
        isCompact
        variant="tinted"
        icon="clipboard-outline"
        label={t('paste')}
        onPress={() => pasteCodes().catch(showError)}
      />
      <FormTextField
        {...SECRET_INPUT_PROPS}
        multiline
        control={control}
        name="notes"
        label={t('vault.form.notes')}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({ codes: { fontFamily: MONOSPACE_FONT_FAMILY } });
