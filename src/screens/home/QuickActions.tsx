import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Section } from '../../components/Section';
import { Tile, TileGrid } from '../../components/TileGrid';

export function QuickActions() {
  const { t } = useTranslation('home', { keyPrefix: 'quickActions' });
  const navigation = useNavigation();
  return (
    <Section title={t('title')}>
      <TileGrid>
        <Tile
          icon="mail-outline"
          title={t('breachCheck')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Check', params: { segment: 'breach' } })
          }
        />
        <Tile
          icon="chatbubble-ellipses-outline"
          title={t('check')}
          onPress={() =>
            navigation.navigate('Tabs', { screen: 'Check', params: { segment: 'message' } })
          }
        />
        <Tile
          icon="help-buoy-outline"
          tone="danger"
          title={t('scamHelp')}
          onPress={() => navigation.navigate('Tabs', { screen: 'ScamHelp' })}
        />
        <Tile
          icon="key-outline"
          title={t('tools')}
          onPress={() => navigation.navigate('Tabs', { screen: 'Tools' })}
        />
      </TileGrid>
    </Section>
  );
}
