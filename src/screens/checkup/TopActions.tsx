import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { useCheckup } from '../../features/checkup/useCheckup';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { ActionRow } from './ActionRow';

const TOP_ACTION_COUNT = 3;

/** Home's "Do these first". Before the check-up starts, it appears only for an unhandled alert. */
export function TopActions() {
  const { t } = useTranslation('checkup');
  const navigation = useNavigation();
  const checkup = useCheckup(OWN_PROFILE_ID);
  const actions = checkup.openActions
    .filter((action) => checkup.score !== null || action.kind === 'alert')
    .slice(0, TOP_ACTION_COUNT);

  if (actions.length === 0) {
    return null;
  }
  return (
    <Section
      title={t('plan.topTitle')}
      action={{
        label: t('plan.seeAll'),
        arrow: 'chevron',
        onPress: () => navigation.navigate('ActionPlan', { profileId: OWN_PROFILE_ID }),
      }}
    >
      <RowGroup>
        {actions.map((action) => (
          <ActionRow key={action.id} action={action} checkup={checkup} />
        ))}
      </RowGroup>
    </Section>
  );
}
