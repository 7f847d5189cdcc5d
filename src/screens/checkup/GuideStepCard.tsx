import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { StepNumber } from '../../components/StepList';
import { Text } from '../../components/Text';
import type { GuideStep, MenuPath } from '../../content/checkup/guides/types';
import { createStyleHook } from '../../theme/createStyleHook';
import { radius, spacing } from '../../theme/tokens';
import { GuideLinkButton } from './GuideLinkButton';

interface GuideStepCardProps {
  step: GuideStep;
  number: number;
  profileId: string;
}

export function GuideStepCard({ step, number, profileId }: GuideStepCardProps) {
  const styles = useStyles();
  return (
    <Card>
      <Stack direction="row">
        <StepNumber number={number} />
        <Text role="heading" variant="rowTitle" style={styles.title}>
          {step.title}
        </Text>
      </Stack>
      {step.menuPaths && step.menuPaths.length > 0 && (
        <View style={styles.menuPaths}>
          {step.menuPaths.map((menuPath) => (
            <MenuPathText key={menuPath.items.join()} menuPath={menuPath} />
          ))}
        </View>
      )}
      <Text>{step.text}</Text>
      {step.links && (
        <Stack gap="sm">
          {step.links.map((link) => (
            <GuideLinkButton key={link.label} link={link} profileId={profileId} />
          ))}
        </Stack>
      )}
    </Card>
  );
}

function MenuPathText({ menuPath: { label, items } }: { menuPath: MenuPath }) {
  const { t } = useTranslation('checkup');
  return (
    <View>
      {label ? <Text variant="secondary">{label}</Text> : null}
      <Text variant="rowTitle" aria-label={items.join(t('guide.spokenMenuSeparator'))}>
        {items.join('\u00a0› ')}
      </Text>
    </View>
  );
}

const useStyles = createStyleHook(({ colors }) => ({
  title: { flex: 1 },
  menuPaths: {
    padding: spacing.md,
    gap: spacing.md,
    borderRadius: radius.input,
    backgroundColor: colors.neutralTint,
  },
}));
