import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { useOverview } from '../../features/overview/useOverview';
import { getPaidSubscription } from '../../features/plan/subscription';
import { useProfileActions } from '../profiles/useProfileActions';

/** The ways to bring another person into Watch, while the user's plan has room for one. */
export function AddPeopleRows() {
  const { t } = useTranslation('watch', { keyPrefix: 'screen' });
  const navigation = useNavigation();
  const isOrganiser = getPaidSubscription(useOverview().data?.subscription) !== undefined;
  const { allowance, addProfile } = useProfileActions();

  if (!isOrganiser || !allowance.canAddManaged) {
    return null;
  }
  return (
    <RowGroup>
      <Row
        icon="person-add-outline"
        title={t('addManaged')}
        subtitle={t('addManagedDetail')}
        arrow="chevron"
        onPress={() => addProfile({ purpose: 'watch', isManaged: true })}
      />
      <Row
        icon="paper-plane-outline"
        title={t('invite')}
        subtitle={t('inviteDetail')}
        arrow="chevron"
        onPress={() => navigation.navigate('Household')}
      />
    </RowGroup>
  );
}
