import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { IconButton } from '../../../components/IconButton';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useIsLargeText } from '../../../theme/useIsLargeText';

interface LengthControlProps {
  value: number;
  /** `value` with its unit. */
  valueLabel: string;
  min: number;
  max: number;
  presets: readonly number[];
  onChange: (value: number) => void;
}

export function LengthControl({
  value,
  valueLabel,
  min,
  max,
  presets,
  onChange,
}: LengthControlProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'generator' });
  // At large text sizes a SegmentedControl gives each preset its own row.
  const PresetChoice = useIsLargeText() ? Chips : SegmentedControl;
  return (
    <Card>
      <Stack direction="row" gap="sm">
        <Stack fill gap="none">
          <Text variant="secondary">{t('length')}</Text>
          <Text variant="section" aria-live="polite">
            {valueLabel}
          </Text>
        </Stack>
        <IconButton
          icon="remove"
          label={t('shorter')}
          disabled={value <= min}
          onPress={() => onChange(value - 1)}
        />
        <IconButton
          icon="add"
          label={t('longer')}
          disabled={value >= max}
          onPress={() => onChange(value + 1)}
        />
      </Stack>
      <PresetChoice
        label={t('length')}
        options={presets.map(String).map((preset) => ({ value: preset, label: preset }))}
        value={String(value)}
        onChange={(preset) => onChange(Number(preset))}
      />
    </Card>
  );
}
