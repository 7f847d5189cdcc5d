import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { HeroCard } from '../../../components/HeroCard';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/ProgressBar';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useAnnouncement } from '../../../components/useAnnouncement';
import { STRENGTHS, type Strength } from '../../../features/passwordGenerator/strength';
import { MONOSPACE_FONT_FAMILY } from '../monospace';

interface SecretCardProps {
  secret: string;
  strength: Strength;
  onRegenerate: () => void;
}

export function SecretCard({ secret, strength, onRegenerate }: SecretCardProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'generator' });
  useAnnouncement(t(`strength.${strength}`));
  // Runs of letters have even indexes, and runs of digits and symbols have odd ones.
  const runs = secret.split(/([^A-Za-z]+)/);

  return (
    <HeroCard>
      <Stack direction="row" style={styles.secretRow}>
        <Text testID="generated-secret" android_hyphenationFrequency="none" style={styles.secret}>
          {runs.map((run, index) => (
            <Text key={index} color={index % 2 === 0 ? 'text' : 'accent'} style={styles.run}>
              {run}
            </Text>
          ))}
        </Text>
        <IconButton icon="refresh" label={t('regenerate')} onPress={onRegenerate} />
      </Stack>
      <ProgressBar
        isSegmented
        label={t('strengthLabel')}
        value={STRENGTHS.indexOf(strength) + 1}
        max={STRENGTHS.length}
      />
      <Stack gap="none">
        <Text variant="rowTitle">{t(`strength.${strength}`)}</Text>
        <Text variant="secondary">{t(`advice.${strength}`)}</Text>
      </Stack>
    </HeroCard>
  );
}

const LINE_HEIGHT = 30;

const styles = StyleSheet.create({
  // Reserves two lines, so that the controls below move less as the length changes.
  secretRow: { minHeight: 2 * LINE_HEIGHT },
  secret: { flex: 1, minWidth: 0, lineHeight: LINE_HEIGHT },
  run: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: 21,
    lineHeight: LINE_HEIGHT,
    fontWeight: '600',
  },
});
