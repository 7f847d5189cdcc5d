import { useTranslation } from 'react-i18next';
import { Card } from '../../../components/Card';
import { Chips } from '../../../components/Chips';
import { IconButton } from '../../../components/IconButton';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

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
      <Chips
        label={t('length')}
        options={presets.map(String).map((preset) => ({ value: preset, label: preset }))}
        value={String(value)}
        onChange={(preset) => onChange(Number(preset))}
      />
    </Card>
  );
}
