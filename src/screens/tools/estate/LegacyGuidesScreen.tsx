import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { RowContent } from '../../../components/Row';
import { Screen } from '../../../components/Screen';
import { Stack } from '../../../components/Stack';
import { StepList } from '../../../components/StepList';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import { LEGACY_GUIDES, type LegacyGuide } from '../../../content/tools/estate';
import { useLinks } from '../../shared/useLinks';

export function LegacyGuidesScreen() {
  const { t } = useTranslation('tools', { keyPrefix: 'estate' });
  return (
    <Screen title={t('guidesTitle')}>
      <Text color="textSecondary">{t('guidesIntro')}</Text>
      {LEGACY_GUIDES.map((guide) => (
        <GuideCard key={guide.id} guide={guide} />
      ))}
      <Banner message={t('guidesOther')} />
    </Screen>
  );
}

function GuideCard({ guide }: { guide: LegacyGuide }) {
  const { t } = useTranslation('tools', { keyPrefix: 'estate' });
  const { openWebPage } = useLinks();
  const { id, provider, featureName, steps, limit, url } = guide;
  return (
    <Card>
      <Stack direction="row">
        <RowContent icon={`logo-${id}`} title={provider} subtitle={featureName} />
      </Stack>
      <StepList steps={steps} />
      <Text variant="secondary">{limit}</Text>
      {url && (
        <TextLink
          label={t('openProvider', { provider })}
          arrow="external"
          onPress={() => openWebPage(url)}
        />
      )}
    </Card>
  );
}
