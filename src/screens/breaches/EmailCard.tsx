import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Schemas } from '../../api/types';
import { Button } from '../../components/Button';
import { useCardStyles } from '../../components/Card';
import { Row } from '../../components/Row';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { getResultStatus } from '../../features/breaches/alerts';
import { useEmailAlerts } from '../../features/breaches/hooks';
import { useRequireSignIn } from '../../features/session/useRequireSignIn';
import { formatCheckDay } from '../../features/watch/status';
import { useNow } from '../../platform/useNow';
import { spacing } from '../../theme/tokens';
import { RESULT_APPEARANCES } from './resultAppearance';

interface EmailCardProps {
  email: Schemas['Email'];
  /** An IconButton beside the check button. */
  action?: ReactNode;
}

/** One address with its last result and the button that checks it. */
export function EmailCard({ email, action }: EmailCardProps) {
  const { t } = useTranslation('breaches', { keyPrefix: 'check' });
  const cardStyles = useCardStyles();
  const navigation = useNavigation();
  const requireSignIn = useRequireSignIn();
  const isChecked = email.lastCheckedAt !== undefined;
  const label = isChecked ? t('runAgain') : t('run');

  async function runCheck(): Promise<void> {
    if (await requireSignIn()) {
      navigation.navigate('BreachResults', { emailId: email.id, runsCheck: true });
    }
  }

  return (
    <View style={cardStyles.surface}>
      <EmailResultRow email={email} />
      <Stack gap="sm" style={styles.actions}>
        <Stack direction="row" gap="sm">
          <Stack fill>
            <Button
              label={label}
              aria-label={t('runLabel', { action: label, address: email.address })}
              variant={isChecked || !email.canCheck ? 'tinted' : 'primary'}
              isCompact
              disabled={!email.canCheck}
              onPress={runCheck}
            />
          </Stack>
          {action}
        </Stack>
        {!email.canCheck && (
          <Text variant="secondary">
            {isChecked ? t('freeCheckUsed') : t('freeCheckUsedEarlier')}
          </Text>
        )}
      </Stack>
    </View>
  );
}

/** An address and its last result. It opens the results if there are any. */
export function EmailResultRow({ email }: { email: Schemas['Email'] }) {
  const { t } = useTranslation('breaches');
  const navigation = useNavigation();
  const now = useNow();
  const alerts = useEmailAlerts(email.id);

  if (email.lastCheckedAt === undefined) {
    const subtitle = email.canCheck ? t('check.notChecked') : t('check.noResults');
    return <Row icon="mail-outline" title={email.address} subtitle={subtitle} />;
  }
  return (
    <Row
      {...RESULT_APPEARANCES[getResultStatus(email, alerts)]}
      title={email.address}
      subtitle={t('check.checked', {
        result: t('breachCount', { count: email.breachCount }),
        day: formatCheckDay(email.lastCheckedAt, now),
      })}
      arrow="chevron"
      onPress={() => navigation.navigate('BreachResults', { emailId: email.id })}
    />
  );
}

const styles = StyleSheet.create({
  actions: { padding: spacing.md + 2, paddingTop: spacing.xs },
});
