import { StackActions, useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { SharingRow } from './SharingRow';

/** Asks about Watch and score sharing, separately from joining. */
export function JoinedStep({ isReconnection }: { isReconnection: boolean }) {
  const { t } = useTranslation(['household', 'common']);
  const navigation = useNavigation();
  const profile = useProfile(OWN_PROFILE_ID);
  const outcome = isReconnection ? 'reconnected' : 'joined';

  return (
    <Screen
      title={t('join.title')}
      footer={
        <Button
          label={t('common:done')}
          onPress={() => navigation.dispatch(StackActions.popTo('Household'))}
        />
      }
    >
      <Illustration icon="checkmark" tone="success" />
      <Text role="heading" variant="headline" align="center">
        {t(`join.${outcome}Title`)}
      </Text>
      <Text color="textSecondary" align="center">
        {t(`join.${outcome}Message`)}
      </Text>
      <RowGroup>
        {profile?.registration?.watchConsent ? (
          <Row
            icon="eye-outline"
            tone="success"
            title={t('join.watchOn')}
            subtitle={t('join.watchDetail')}
          />
        ) : (
          <Row
            icon="eye-outline"
            title={t('join.watch')}
            subtitle={t('join.watchDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('WatchConsent', { profileId: OWN_PROFILE_ID })}
          />
        )}
        {profile?.isAdult && <SharingRow />}
      </RowGroup>
    </Screen>
  );
}
