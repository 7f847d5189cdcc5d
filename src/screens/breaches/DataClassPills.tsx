import { useTranslation } from 'react-i18next';
import { Pill } from '../../components/Pill';
import { Stack } from '../../components/Stack';
import { getSeverity, sortDataClasses } from '../../features/breaches/dataClasses';

const SEVERITY_TONES = { high: 'danger', medium: 'warning', low: 'primary' } as const;

interface DataClassPillsProps {
  dataClasses: readonly string[];
  /** Any further classes are shown as a count. */
  maxCount?: number;
}

/** What a breach exposed, worst first. */
export function DataClassPills({ dataClasses, maxCount = Infinity }: DataClassPillsProps) {
  const { t } = useTranslation('breaches');
  const hiddenCount = dataClasses.length - maxCount;
  return (
    <Stack direction="row" gap="xs" wrap>
      {sortDataClasses(dataClasses)
        .slice(0, maxCount)
        .map((dataClass) => (
          <Pill key={dataClass} label={dataClass} tone={SEVERITY_TONES[getSeverity(dataClass)]} />
        ))}
      {hiddenCount > 0 && <Pill label={t('moreDataClasses', { hiddenCount })} tone="neutral" />}
    </Stack>
  );
}
