import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { formatCode } from '../../crypto/base32Code';
import { codeFormSchema } from '../../features/household/forms';
import { readCodeCharacters, type InviteCode } from '../../features/household/inviteCode';
import { lookUpInvite, type OpenedInvite } from '../../features/household/requests';
import { useApi, useIsSignedIn } from '../../features/session/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useServices } from '../../platform/ServicesContext';
import { useShowError } from '../shared/errorViews';
import { HouseholdErrorBanner } from './householdErrors';

interface JoinCodeStepProps {
  initialCode: string;
  onOpened(invite: OpenedInvite): void;
}

/** Shows the code in `text` in groups, or `text` itself if it holds none. */
function tidyCode(text: string): string {
  const characters = readCodeCharacters(text);
  return characters === null ? text : formatCode(characters);
}

export function JoinCodeStep({ initialCode, onOpened }: JoinCodeStepProps) {
  const { t } = useTranslation('household', { keyPrefix: 'join' });
  const api = useApi();
  const { clipboard } = useServices();
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const showError = useShowError();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { code: tidyCode(initialCode) },
    resolver: zodResolver(codeFormSchema),
  });
  const lookup = useMutation({
    mutationFn: (code: InviteCode) => lookUpInvite(api, code),
    onSuccess: (invite) => onOpened(invite),
  });

  const submit = handleSubmit(async ({ code }) => {
    if (await requireSignIn()) {
      lookup.mutate(code);
    }
  });

  async function pasteCode(): Promise<void> {
    setValue('code', tidyCode(await clipboard.getText()), { shouldValidate: true });
  }

  return (
    <Screen
      title={t('title')}
      footer={<Button label={t('continue')} isLoading={lookup.isPending} onPress={submit} />}
    >
      <Illustration icon="people-outline" />
      <Text role="heading" variant="headline" align="center">
        {t('heading')}
      </Text>
      <FormTextField
        control={control}
        name="code"
        label={t('codeLabel')}
        hint={t('instruction')}
        placeholder="XXXX-XXXX-XXXX-XXXX-XXXX-XXXX-XXXX"
        autoCapitalize="characters"
        autoCorrect={false}
        multiline
        style={{ minHeight: 76 }}
      />
      <HouseholdErrorBanner error={lookup.error} onRetry={submit} />
      <Button
        label={t('paste')}
        icon="clipboard-outline"
        variant="tinted"
        isCompact
        onPress={() => pasteCode().catch(showError)}
      />
      {!isSignedIn && (
        <Text variant="secondary" align="center">
          {t('signInNote')}
        </Text>
      )}
    </Screen>
  );
}
