import { useTranslation } from 'react-i18next';
import { HeroCard } from '../../components/HeroCard';
import type { IconName } from '../../components/Icon';
import { Logo } from '../../components/Logo';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { DATA_CREDITS } from '../../content/settings/credits';
import { useServices } from '../../platform/ServicesContext';
import type { ScreenProps } from '../../routes/navigators';
import { useLinks } from '../shared/useLinks';

const LIMITS = [
  { key: 'protection', icon: 'ban-outline' },
  { key: 'acting', icon: 'hand-left-outline' },
  { key: 'predicting', icon: 'telescope-outline' },
  { key: 'proof', icon: 'help-circle-outline' },
] as const satisfies { key: string; icon: IconName }[];

export function AboutScreen({ navigation }: ScreenProps<'About'>) {
  const { t } = useTranslation(['settings', 'common']);
  const { device } = useServices();
  const { openWebPage } = useLinks();
  return (
    <Screen title={t('about.title')}>
      <HeroCard>
        <Stack direction="row" gap="md">
          <Logo size={48} />
          <Stack gap="none" fill>
            <Text variant="headline">{t('common:appName')}</Text>
            <Text variant="secondary">{t('about.version', { version: device.appVersion })}</Text>
          </Stack>
        </Stack>
        <Text>{t('about.promise')}</Text>
      </HeroCard>
      <Section title={t('about.limits')}>
        <RowGroup>
          {LIMITS.map(({ key, icon }) => (
            <Row
              key={key}
              icon={icon}
              tone="neutral"
              title={t(`about.limitList.${key}.title`)}
              subtitle={t(`about.limitList.${key}.detail`)}
            />
          ))}
        </RowGroup>
      </Section>
      <Section title={t('about.credits')}>
        <RowGroup>
          {DATA_CREDITS.map(({ name, use, url }) =>
            url === undefined ? (
              <Row key={name} title={name} subtitle={use} />
            ) : (
              <Row
                key={name}
                title={name}
                subtitle={use}
                arrow="external"
                onPress={() => openWebPage(url)}
              />
            ),
          )}
        </RowGroup>
      </Section>
      <RowGroup>
        <Row
          icon="code-slash-outline"
          title={t('about.licences')}
          arrow="chevron"
          onPress={() => navigation.navigate('Licences')}
        />
      </RowGroup>
    </Screen>
  );
}
