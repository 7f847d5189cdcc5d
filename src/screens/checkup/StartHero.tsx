import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { HeroCard } from '../../components/HeroCard';
import { ScoreRing } from '../../components/ScoreRing';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import type { ProfileCheckup } from '../../features/checkup/useCheckup';
import { useManagedName } from './ProfileSwitcher';

/** Takes the place of the score until the first question has been answered. */
export function StartHero({ checkup }: { checkup: ProfileCheckup }) {
  const { t } = useTranslation('checkup');
  const navigation = useNavigation();
  const { profileId, pendingPromptIds: promptIds } = checkup;
  const name = useManagedName(profileId);
  return (
    <HeroCard>
      <Stack align="center">
        <ScoreRing score={null} />
        <Stack gap="xs">
          <Text role="heading" variant="title" align="center">
            {name ? t('start.managedTitle', { name }) : t('start.title')}
          </Text>
          <Text variant="secondary" align="center">
            {t('start.message')}
          </Text>
        </Stack>
      </Stack>
      <Button
        label={t('start.action')}
        onPress={() =>
          navigation.navigate('CheckupQuestions', { profileId, promptIds, showsResult: true })
        }
      />
    </HeroCard>
  );
}
