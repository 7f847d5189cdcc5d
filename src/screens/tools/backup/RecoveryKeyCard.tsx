import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { HeroCard } from '../../../components/HeroCard';
import { Stack } from '../../../components/Stack';
import { BulletList } from '../../../components/StepList';
import { Text } from '../../../components/Text';
import { formatCode, splitCode } from '../../../crypto/base32Code';
import { MONOSPACE_FONT_FAMILY } from '../monospace';
import { useCopyText } from '../../shared/useCopyText';
import { usePreventScreenCapture } from '../usePreventScreenCapture';

/** The key in groups of four, with advice on keeping it. */
export function RecoveryKeyCard({ recoveryKey }: { recoveryKey: string }) {
  const { t } = useTranslation('tools');
  const copyText = useCopyText();
  usePreventScreenCapture();
  const groups = splitCode(recoveryKey);
  // Spaces make a screen reader spell each group instead of pronouncing it.
  const spokenKey = groups.map((group) => [...group].join(' ')).join(', ');
  return (
    <>
      <HeroCard>
        <Stack
          accessible
          aria-label={spokenKey}
          testID="recovery-key"
          direction="row"
          justify="center"
          wrap
        >
          {groups.map((group, index) => (
            <Text key={index} variant="headline" style={styles.group}>
              {group}
            </Text>
          ))}
        </Stack>
        <Button
          isCompact
          variant="tinted"
          icon="copy-outline"
          label={t('copy')}
          onPress={() => copyText(formatCode(recoveryKey))}
        />
      </HeroCard>
      <Card>
        <BulletList
          items={[
            t('recoveryKey.tips.paper'),
            t('recoveryKey.tips.apart'),
            t('recoveryKey.tips.private'),
          ]}
        />
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  group: { fontFamily: MONOSPACE_FONT_FAMILY, letterSpacing: 2 },
});
