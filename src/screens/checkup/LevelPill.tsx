import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import type { Level } from '../../features/checkup/types';
import { LEVEL_TONES } from './appearance';

export function LevelPill({ level }: { level: Level }) {
  const { t } = useTranslation('checkup');
  return <Pill label={t(`levels.${level}`)} tone={LEVEL_TONES[level]} />;
}
