import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { useDialog } from '../../components/DialogProvider';
import { EmptyState } from '../../components/EmptyState';
import { QrCode } from '../../components/QrCode';
import { Screen } from '../../components/Screen';
import { SkeletonRows } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useToast } from '../../components/ToastProvider';
import { useHousehold, useRefreshHousehold } from '../../features/household/hooks';
import {
  formatInviteCode,
  formatInviteLink,
  type InviteCode,
} from '../../features/household/inviteCode';
import { useRevokeInvite } from '../../features/household/mutations';
import { formatTimestampDate } from '../../format/calendarDate';
import { useServices } from '../../platform/ServicesContext';
import type { ScreenProps } from '../../routes/navigators';
import { themes } from '../../theme/themes';
import { radius, spacing } from '../../theme/tokens';
import { LoadError, useShowError } from '../shared/errorViews';
import { useCopyText } from '../shared/useCopyText';

/** The two people are often in the same room, so the screen notices soon that the code was used. */
const POLL_INTERVAL_MS = 4000;

export function InviteScreen({ navigation, route }: ScreenProps<'HouseholdInvite'>) {
  const { t } = useTranslation('household', { keyPrefix: 'invite' });
  const { view, error, isFetching } = useHousehold({ refetchInterval: POLL_INTERVAL_MS });
  const refreshHousehold = useRefreshHousehold();
  const { invite, code } =
    view?.invites.find((entry) => entry.invite.id === route.params.inviteId) ?? {};

  if (invite && code) {
    const member = view?.members.find(({ profileId }) => profileId === invite.reconnectProfileId);
    return <OpenInvite invite={invite} code={code} reconnectedName={member?.displayName} />;
  }
  const outcome = invite?.state === 'used' ? 'used' : 'closed';
  return (
    <Screen title={t('title')}>
      {!invite && isFetching && <SkeletonRows />}
      {!invite && !isFetching && error && <LoadError error={error} onRetry={refreshHousehold} />}
      {(invite || (!isFetching && !error)) && (
        <EmptyState
          icon={outcome === 'used' ? 'checkmark' : 'time-outline'}
          tone={outcome === 'used' ? 'success' : 'neutral'}
          title={t(`${outcome}Title`)}
          message={t(`${outcome}Message`)}
          action={{ label: t('back'), onPress: () => navigation.popTo('Household') }}
        />
      )}
    </Screen>
  );
}

interface OpenInviteProps {
  invite: Schemas['Invite'];
  code: InviteCode;
  /** The member whom the invite reconnects, if it offers no new seat. */
  reconnectedName: string | undefined;
}

function OpenInvite({ invite, code, reconnectedName }: OpenInviteProps) {
  const { t } = useTranslation('household', { keyPrefix: 'invite' });
  const navigation = useNavigation();
  const { documents } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const copyText = useCopyText();
  const refreshHousehold = useRefreshHousehold();
  const { mutateAsync, isPending } = useRevokeInvite();

  const link = formatInviteLink(code);
  const codeText = formatInviteCode(code);
  const date = formatTimestampDate(invite.expiresAt);
  const message = t(reconnectedName ? 'reconnectMessage' : 'message', {
    link,
    code: codeText,
    date,
  });

  async function revokeInvite(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('revokeTitle'),
      message: t('revokeMessage'),
      confirmLabel: t('revokeConfirm'),
      cancelLabel: t('revokeKeep'),
      isDestructive: true,
    });
    if (isConfirmed) {
      await mutateAsync(invite.id);
      navigation.goBack();
      toast.show(t('revoked'));
    }
  }

  return (
    <Screen
      title={t('title')}
      onRefresh={refreshHousehold}
      footer={
        <Button
          label={t('share')}
          icon="share-outline"
          onPress={() => documents.shareText(message).catch(showError)}
        />
      }
    >
      <Card>
        <Text role="heading" variant="title" align="center">
          {reconnectedName ? t('reconnectHeading', { name: reconnectedName }) : t('heading')}
        </Text>
        <Text variant="secondary" align="center">
          {t('instruction')}
        </Text>
        <View accessible role="img" aria-label={t('qrLabel')} style={styles.qrCode}>
          <QrCode value={link} size={160} color={themes.light.colors.text} />
        </View>
        <Text selectable variant="title" align="center" style={styles.code}>
          {codeText}
        </Text>
        <Button
          label={t('copy')}
          icon="copy-outline"
          variant="tinted"
          isCompact
          onPress={() => copyText(codeText)}
        />
      </Card>
      <Banner icon="time-outline" message={t('validity', { date })} />
      <Button
        label={t('revoke')}
        variant="dangerText"
        isLoading={isPending}
        onPress={() => revokeInvite().catch(showError)}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  // Scanners need dark modules on a light margin, in dark mode too.
  qrCode: {
    alignSelf: 'center',
    padding: spacing.lg,
    borderRadius: radius.input,
    backgroundColor: themes.light.colors.surface,
  },
  code: { alignSelf: 'center', maxWidth: 280, letterSpacing: 1, fontVariant: ['tabular-nums'] },
});
