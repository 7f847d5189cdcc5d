import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Pill } from '../../components/Pill';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { GUIDES } from '../../content/checkup/guides/guides';
import { differsByPlatform, listGuideSteps } from '../../features/checkup/guideSteps';
import { useCheckup } from '../../features/checkup/useCheckup';
import { useServices } from '../../platform/ServicesContext';
import type { ScreenProps } from '../../routes/navigators';
import { GuideStepCard } from './GuideStepCard';
import { ManagedProfileLabel } from './ManagedProfileLabel';
import { useSelectedProfileId } from './ProfileSwitcher';
import { SourceList } from './SourceList';
import { useSetActionDone } from './useSetActionDone';

export function ActionGuideScreen({ navigation, route }: ScreenProps<'ActionGuide'>) {
  const { t } = useTranslation('checkup');
  const { guideId } = route.params;
  const guide = GUIDES[guideId];
  const profileId = useSelectedProfileId(route.params.profileId);
  const { openActions, doneActions } = useCheckup(profileId);
  const setActionDone = useSetActionDone(profileId);
  const [platform, setPlatform] = useState(useServices().device.os);
  const openAction = openActions
    .filter((action) => action.kind === 'guide')
    .find(({ id }) => id === guideId);
  const isDone = doneActions.some(({ id }) => id === guideId);

  async function markDone(): Promise<void> {
    if ((await setActionDone(guideId, true)) && navigation.isFocused()) {
      navigation.goBack();
    }
  }

  function renderFooter() {
    if (isDone) {
      return (
        <Button
          variant="tinted"
          label={t('guide.markNotDone')}
          onPress={() => void setActionDone(guideId, false)}
        />
      );
    }
    if (openAction?.isAutomatic === false) {
      return (
        <Button icon="checkmark" label={t('guide.markDone')} onPress={() => void markDone()} />
      );
    }
    return null;
  }

  return (
    <Screen title={t(`areas.${guide.area}.title`)} footer={renderFooter()}>
      <Stack gap="sm">
        <Text role="heading" variant="headline">
          {guide.title}
        </Text>
        <Stack direction="row" gap="sm" wrap>
          <Pill icon="time-outline" label={t('guide.duration', { count: guide.durationMinutes })} />
          <ManagedProfileLabel profileId={profileId} />
          {isDone && <Pill icon="checkmark" tone="success" label={t('plan.done')} />}
        </Stack>
        <Text color="textSecondary">{guide.introduction}</Text>
      </Stack>
      {guide.warning ? <Banner tone="warning" message={guide.warning} /> : null}
      {differsByPlatform(guide) && (
        <SegmentedControl
          label={t('guide.platform')}
          options={[
            { value: 'ios', label: t('guide.ios') },
            { value: 'android', label: t('guide.android') },
          ]}
          value={platform}
          onChange={setPlatform}
        />
      )}
      {listGuideSteps(guide, platform).map((step, index) => (
        <GuideStepCard key={step.title} step={step} number={index + 1} profileId={profileId} />
      ))}
      {openAction?.isAutomatic && <Banner message={t('guide.automatic')} />}
      {guide.steps.some((step) => step.menuPaths) && (
        <Text variant="secondary">{t('guide.menusVary')}</Text>
      )}
      <SourceList sourceIds={guide.sourceIds} />
    </Screen>
  );
}
