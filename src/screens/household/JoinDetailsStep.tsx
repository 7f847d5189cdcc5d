import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormRadioList, FormTextField } from '../../components/FormFields';
import { HeroCard } from '../../components/HeroCard';
import { Stack } from '../../components/Stack';
import { BulletList } from '../../components/StepList';
import { Text } from '../../components/Text';
import { joinFormSchema, type JoinFormValues } from '../../features/household/forms';
import { useJoinHousehold } from '../../features/household/mutations';
import type { OpenedInvite } from '../../features/household/requests';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { StepScreen } from '../shared/StepScreen';
import { HouseholdErrorBanner } from './householdErrors';

interface JoinDetailsStepProps {
  invite: OpenedInvite;
  onBack(): void;
  onJoined(): void;
}

export function JoinDetailsStep({ invite, onBack, onJoined }: JoinDetailsStepProps) {
  const { t } = useTranslation('household', { keyPrefix: 'join' });
  const profile = useProfile(OWN_PROFILE_ID);
  const joining = useJoinHousehold(invite);
  const { organiserName: name, isReconnect } = invite.preview;
  const knownAgeGroup = profile?.isAdult ? 'adult' : 'child';
  const { control, handleSubmit } = useForm<JoinFormValues>({
    defaultValues: {
      displayName: profile?.displayName ?? '',
      ageGroup: isReconnect ? knownAgeGroup : undefined,
    },
    resolver: zodResolver(joinFormSchema),
  });
  const submit = handleSubmit((values) => joining.mutate(values, { onSuccess: onJoined }));

  return (
    <StepScreen
      title={t('title')}
      onBack={onBack}
      footer={
        <Button
          label={t(isReconnect ? 'reconnect' : 'confirm')}
          isLoading={joining.isPending}
          onPress={submit}
        />
      }
    >
      <HeroCard>
        <Stack direction="row" gap="md">
          <Avatar name={name} size={48} />
          <Stack gap="xs" fill>
            <Text role="heading" variant="title">
              {t(isReconnect ? 'reconnectHeading' : 'invitedBy', { name })}
            </Text>
            <Text variant="secondary">{t(isReconnect ? 'reconnectDetail' : 'invitedDetail')}</Text>
          </Stack>
        </Stack>
      </HeroCard>
      <Card>
        <Text variant="rowTitle">{t('visible')}</Text>
        <BulletList icon="eye-outline" items={[t('visibleName'), t('visibleScore')]} />
        <Text variant="rowTitle">{t('hidden')}</Text>
        <BulletList icon="eye-off-outline" items={[t('hiddenAlerts'), t('hiddenRecords')]} />
      </Card>
      {!isReconnect && (
        <>
          <FormTextField
            control={control}
            name="displayName"
            label={t('name')}
            autoComplete="given-name"
          />
          <FormRadioList
            control={control}
            name="ageGroup"
            label={t('age')}
            options={[
              { value: 'adult', label: t('adult') },
              { value: 'child', label: t('child') },
            ]}
          />
        </>
      )}
      <HouseholdErrorBanner error={joining.error} onRetry={submit} />
    </StepScreen>
  );
}
