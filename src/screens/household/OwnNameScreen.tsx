import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { Illustration } from '../../components/Illustration';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { nameFormSchema } from '../../features/household/forms';
import { useCreateFirstInvite } from '../../features/household/mutations';
import type { ScreenProps } from '../../routes/navigators';
import { HouseholdErrorBanner } from './householdErrors';

/** Asks an organiser without a profile for the name that their invite shows, and then makes it. */
export function OwnNameScreen({ navigation }: ScreenProps<'HouseholdOwnName'>) {
  const { t } = useTranslation('household');
  const creation = useCreateFirstInvite();
  const { control, handleSubmit } = useForm({
    defaultValues: { displayName: '' },
    resolver: zodResolver(nameFormSchema),
  });
  const submit = handleSubmit(({ displayName }) =>
    creation.mutate(displayName, {
      onSuccess: ({ id }) => navigation.replace('HouseholdInvite', { inviteId: id }),
    }),
  );

  return (
    <Screen
      title={t('invite.title')}
      footer={
        <Button label={t('ownName.submit')} isLoading={creation.isPending} onPress={submit} />
      }
    >
      <Illustration icon="person-outline" />
      <Text role="heading" variant="headline" align="center">
        {t('ownName.heading')}
      </Text>
      <FormTextField
        control={control}
        name="displayName"
        label={t('join.name')}
        hint={t('ownName.hint')}
        autoComplete="given-name"
      />
      <HouseholdErrorBanner error={creation.error} onRetry={submit} />
    </Screen>
  );
}
