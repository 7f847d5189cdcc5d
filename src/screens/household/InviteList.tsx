import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { formatCode } from '../../crypto/base32Code';
import type { HouseholdView } from '../../features/household/view';
import { formatTimestampDate } from '../../format/calendarDate';

/** The organiser's invites that are waiting, or ran out unused. */
export function InviteList({ view }: { view: HouseholdView }) {
  const { t } = useTranslation('household', { keyPrefix: 'invites' });
  const navigation = useNavigation();
  const invites = view.invites
    .map(({ invite }) => invite)
    .filter(({ state }) => state === 'open' || state === 'expired');
  if (invites.length === 0 || view.isKeyMissing) {
    return null;
  }

  return (
    <Section title={t('title')}>
      <RowGroup>
        {invites.map(({ id, lookupCode, state, expiresAt, reconnectProfileId }) => {
          const member = view.members.find(({ profileId }) => profileId === reconnectProfileId);
          const title = member
            ? t('reconnectRow', { name: member.displayName })
            : t('row', { lookupCode: formatCode(lookupCode) });
          const date = formatTimestampDate(expiresAt);
          return state === 'open' ? (
            <Row
              key={id}
              icon="qr-code-outline"
              title={title}
              subtitle={t('open', { date })}
              arrow="chevron"
              onPress={() => navigation.navigate('HouseholdInvite', { inviteId: id })}
            />
          ) : (
            <Row
              key={id}
              icon="time-outline"
              tone="neutral"
              title={title}
              subtitle={t('expired', { date })}
            />
          );
        })}
      </RowGroup>
    </Section>
  );
}
