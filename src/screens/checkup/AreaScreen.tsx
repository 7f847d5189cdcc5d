import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { IconTile } from '../../components/IconTile';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { LEVEL_POINTS } from '../../features/checkup/levels';
import { ANSWER_MAX_AGE_DAYS, listPromptIds } from '../../features/checkup/responses';
import type { AreaResult, Signal } from '../../features/checkup/types';
import { useCheckup } from '../../features/checkup/useCheckup';
import type { ScreenProps } from '../../routes/navigators';
import type { Tone } from '../../theme/themes';
import { ActionRow } from './ActionRow';
import { AnswerRow } from './AnswerRow';
import { AREA_ICONS, LEVEL_TONES } from './appearance';
import { ManagedProfileLabel } from './ManagedProfileLabel';
import { MissingAlertsNotice } from './notices';

const SIGNAL_TONES: Record<Signal, Tone> = {
  noEmailChecked: 'neutral',
  unhandledBreach: 'danger',
  recentBreach: 'warning',
  noRecentBreach: 'success',
  passwordLeaked: 'warning',
  passwordLeakedWithoutTwoStep: 'danger',
  phoneNumberLeaked: 'warning',
  socialProfileLeaked: 'warning',
  screenLockOn: 'success',
  screenLockOff: 'danger',
  osSupported: 'success',
  osUnsupported: 'warning',
};

function getReason({ area, level, source, stalePromptIds }: AreaResult) {
  if (area === 'breaches') {
    return 'breaches';
  }
  if (level === 'unknown') {
    return stalePromptIds.length > 0 ? 'stale' : 'unanswered';
  }
  return source === 'auto' && level !== 'strong' ? 'heldDown' : level;
}

export function AreaScreen({ navigation, route }: ScreenProps<'CheckupArea'>) {
  const { t } = useTranslation('checkup');
  const { profileId, area } = route.params;
  const checkup = useCheckup(profileId);
  const result = checkup.results[area];
  const promptIds = listPromptIds(area, checkup.responses);
  const actions = [...checkup.openActions, ...checkup.doneActions].filter(
    (action) => action.area === area,
  );

  function renderFooter() {
    if (area === 'breaches') {
      return (
        <Button
          label={t('area.checkEmail')}
          variant={result.level === 'unknown' ? 'primary' : 'tinted'}
          onPress={() => navigation.navigate('BreachCheck', { profileId })}
        />
      );
    }
    const { pendingPromptIds } = result;
    const isFinished = pendingPromptIds.length === 0;
    return (
      <Button
        label={isFinished ? t('area.review') : t('area.answer', { count: pendingPromptIds.length })}
        variant={isFinished ? 'tinted' : 'primary'}
        onPress={() =>
          navigation.navigate('CheckupQuestions', {
            profileId,
            promptIds: isFinished ? promptIds : pendingPromptIds,
            showsResult: false,
          })
        }
      />
    );
  }

  return (
    <Screen title={t(`areas.${area}.title`)} footer={renderFooter()}>
      <ManagedProfileLabel profileId={profileId} />
      <Card>
        <Stack direction="row">
          <IconTile icon={AREA_ICONS[area]} tone={LEVEL_TONES[result.level]} />
          <Stack gap="none" fill>
            <Text role="heading" variant="headline" color={LEVEL_TONES[result.level]}>
              {t(`levels.${result.level}`)}
            </Text>
            <Text variant="secondary">
              {t('area.points', { points: LEVEL_POINTS[result.level] })}
            </Text>
          </Stack>
        </Stack>
        <Text>{t(`reasons.${getReason(result)}`, { dayCount: ANSWER_MAX_AGE_DAYS })}</Text>
        <Text variant="secondary">{t(`areas.${area}.description`)}</Text>
      </Card>
      {area === 'breaches' && <MissingAlertsNotice />}
      {result.signals.length > 0 && (
        <Section title={t('area.signals')}>
          <RowGroup>
            {result.signals.map((signal) => (
              <Row
                key={signal}
                icon={SIGNAL_TONES[signal] === 'success' ? 'checkmark' : 'alert'}
                tone={SIGNAL_TONES[signal]}
                title={t(`signals.${signal}.title`)}
                subtitle={t(`signals.${signal}.detail`)}
              />
            ))}
          </RowGroup>
        </Section>
      )}
      {actions.length > 0 && (
        <Section title={t('area.actions')}>
          <RowGroup>
            {actions.map((action) => (
              <ActionRow key={action.id} action={action} checkup={checkup} hasTick />
            ))}
          </RowGroup>
        </Section>
      )}
      {promptIds.length > 0 && (
        <Section title={t('area.answers')}>
          <RowGroup>
            {promptIds.map((promptId) => (
              <AnswerRow key={promptId} promptId={promptId} checkup={checkup} />
            ))}
          </RowGroup>
        </Section>
      )}
    </Screen>
  );
}
