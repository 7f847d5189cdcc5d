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
  isPassphrase: boolean;
  strength: Strength;
  onRegenerate: () => void;
}

export function SecretCard({ secret, isPassphrase, strength, onRegenerate }: SecretCardProps) {
  const { t } = useTranslation('tools', { keyPrefix: 'generator' });
  useAnnouncement(t(`strength.${strength}`));

  return (
    <HeroCard>
      <Stack direction="row" style={styles.secretRow}>
        <SecretText secret={secret} isPassphrase={isPassphrase} />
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

/** Lays out words or characters as separate views, because text would wrap at random symbols. */
function SecretText({ secret, isPassphrase }: Pick<SecretCardProps, 'secret' | 'isPassphrase'>) {
  const segments = secret.match(isPassphrase ? /[A-Za-z]+|./g : /./g) ?? [];
  return (
    <Stack
      accessible
      aria-label={segments.join(' ')}
      testID="generated-secret"
      fill
      direction="row"
      gap="none"
      wrap
    >
      {segments.map((segment, index) => (
        <Text
          key={index}
          color={/[A-Za-z]/.test(segment) ? 'text' : 'accent'}
          style={styles.segment}
        >
          {segment}
        </Text>
      ))}
    </Stack>
  );
}

const LINE_HEIGHT = 30;

const styles = StyleSheet.create({
  // Reserves two lines, so that the controls below move less as the length changes.
  secretRow: { minHeight: 2 * LINE_HEIGHT },
  segment: {
    fontFamily: MONOSPACE_FONT_FAMILY,
    fontSize: 21,
    lineHeight: LINE_HEIGHT,
    fontWeight: '600',
  },
});
