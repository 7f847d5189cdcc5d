import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import { Text } from '../../components/Text';
import { getScoreBand } from '../../features/checkup/score';
import { useCheckup } from '../../features/checkup/useCheckup';
import { useScoreHistory } from '../../features/checkup/useScoreHistory';
import { OWN_PROFILE_ID } from '../../features/profiles/localProfile';
import { useProfile } from '../../features/profiles/useProfiles';
import { ScoreLink } from './ScoreLink';
import { StartHero } from './StartHero';
import { describeNextStep, describeScoreChange } from './summaries';

function getDayPeriod(now: Date) {
  if (now.getHours() < 12) {
    return 'morning';
  }
  return now.getHours() < 18 ? 'afternoon' : 'evening';
}

/** The phone owner's score for Home. `children` go inside the card, and only once it has a score. */
export function ScoreHero({ children }: { children?: ReactNode }) {
  const { t } = useTranslation('checkup');
  const navigation = useNavigation();
  const checkup = useCheckup(OWN_PROFILE_ID);
  const change = describeScoreChange(useScoreHistory(checkup));
  const name = useProfile(OWN_PROFILE_ID)?.displayName;

  if (checkup.score === null) {
    return <StartHero checkup={checkup} />;
  }
  const greeting = t(`greetings.${getDayPeriod(checkup.now)}`);
  return (
    <HeroCard>
      <ScoreLink
        score={checkup.score}
        onPress={() =>
          navigation.navigate('Tabs', { screen: 'Checkup', params: { profileId: OWN_PROFILE_ID } })
        }
      >
        <Text variant="secondary" numberOfLines={2}>
          {name ? t('greetings.withName', { greeting, name }) : greeting}
        </Text>
        <Text variant="title">{t(`bands.${getScoreBand(checkup.score)}`)}</Text>
        <Text variant="secondary">{describeNextStep(checkup)}</Text>
        {change && (
          <Text variant="label" color="accent">
            {change}
          </Text>
        )}
      </ScoreLink>
      {children}
    </HeroCard>
  );
}
