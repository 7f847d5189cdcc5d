import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { TickRow } from '../../components/TickRow';
import { GUIDES } from '../../content/checkup/guides/guides';
import type { Action } from '../../features/checkup/types';
import type { ProfileCheckup } from '../../features/checkup/useCheckup';
import { AREA_ICONS } from './appearance';
import { useSetActionDone } from './useSetActionDone';

interface ActionRowProps {
  action: Action;
  checkup: ProfileCheckup;
  /** Replaces the icon with a checkbox, if the action can be marked done. */
  hasTick?: boolean;
}

export function ActionRow({ action, checkup, hasTick = false }: ActionRowProps) {
  const { t } = useTranslation('checkup');
  const navigation = useNavigation();
  const { profileId } = checkup;
  const setActionDone = useSetActionDone(profileId);

  if (action.kind === 'alert') {
    const { actionTitle, breachTitle, emailAddress } = action.alert;
    // Several breaches can share one piece of advice, so the title always names the breach.
    const [title, detail] = actionTitle.includes(breachTitle)
      ? [actionTitle, t('plan.leaked')]
      : [t('plan.handleBreach', { breachTitle }), actionTitle];
    return (
      <Row
        icon="warning-outline"
        tone="danger"
        title={title}
        subtitle={emailAddress ? `${detail} · ${emailAddress}` : detail}
        arrow="chevron"
        onPress={() => navigation.navigate('Alert', { alertId: action.id })}
      />
    );
  }

  const { title, benefit, durationMinutes } = GUIDES[action.id];
  const content = {
    title,
    subtitle: t('plan.guideSubtitle', { benefit, durationMinutes }),
    onPress: () => navigation.navigate('ActionGuide', { guideId: action.id, profileId }),
  };
  if (hasTick && !action.isAutomatic) {
    return (
      <TickRow
        {...content}
        isDone={checkup.doneActions.some(({ id }) => id === action.id)}
        onToggle={(isDone) => void setActionDone(action.id, isDone)}
      />
    );
  }
  const tone = checkup.results[action.area].level === 'poor' ? 'danger' : 'warning';
  return <Row {...content} icon={AREA_ICONS[action.area]} tone={tone} arrow="chevron" />;
}
