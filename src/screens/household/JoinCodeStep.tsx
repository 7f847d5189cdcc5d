import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useEffect, useEffectEvent } from 'react';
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
import { lookUpInvite, OwnInviteError, type OpenedInvite } from '../../features/household/requests';
import { useOverview } from '../../features/overview/useOverview';
import { useApi, useIsSignedIn } from '../../features/session/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { useServices } from '../../platform/ServicesContext';
import { useShowError } from '../shared/errorViews';
import { HouseholdErrorBanner } from './householdErrors';

interface JoinCodeStepProps {
  initialCode: string;
  /** A code from a link needs no typing, so a signed-in user skips this step. */
  isFromLink: boolean;
  onOpened(invite: OpenedInvite): void;
}

/** Shows the code in `text` in groups, or `text` itself if it holds none. */
function tidyCode(text: string): string {
  const characters = readCodeCharacters(text);
  return characters === null ? text : formatCode(characters);
}

export function JoinCodeStep({ initialCode, isFromLink, onOpened }: JoinCodeStepProps) {
  const { t } = useTranslation('household', { keyPrefix: 'join' });
  const api = useApi();
  const { clipboard } = useServices();
  const subscription = useOverview().data?.subscription;
  const isSignedIn = useIsSignedIn();
  const requireSignIn = useRequireSignIn();
  const showError = useShowError();
  const { control, handleSubmit, setValue } = useForm({
    defaultValues: { code: tidyCode(initialCode) },
    resolver: zodResolver(codeFormSchema),
  });
  const lookup = useMutation({
    async mutationFn(code: InviteCode) {
      const invite = await lookUpInvite(api, code);
      if (subscription?.role === 'organiser' && subscription.id === invite.payload.householdId) {
        throw new OwnInviteError('the invite is for the household that this user organises');
      }
      return invite;
    },
    onSuccess: (invite) => onOpened(invite),
  });

  const submit = handleSubmit(async ({ code }) => {
    if (await requireSignIn()) {
      lookup.mutate(code);
    }
  });

  const submitLinkedCode = useEffectEvent(() => {
    if (isFromLink && isSignedIn) {
      void submit();
    }
  });
  useEffect(() => submitLinkedCode(), []);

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
        {t(isFromLink ? 'linkHeading' : 'heading')}
      </Text>
      <FormTextField
        control={control}
        name="code"
        label={t('codeLabel')}
        hint={isFromLink ? undefined : t('instruction')}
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
