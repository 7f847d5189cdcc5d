import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import type { LinkCategory } from '../../features/messageCheck/links/assessLink';
import type { LinkDestination } from '../../features/messageCheck/links/describeLinks';
import type { Tone } from '../../theme/themes';
import { spacing } from '../../theme/tokens';

const MAX_SHOWN_LINK_COUNT = 20;

const CATEGORY_TONES: Record<LinkCategory, Tone> = {
  disguised: 'danger',
  lookalike: 'danger',
  ipAddress: 'danger',
  redirect: 'warning',
  shortened: 'warning',
  userContent: 'warning',
  unknown: 'neutral',
  official: 'success',
};

function LinkRow({ link }: { link: LinkDestination }) {
  const { t } = useTranslation('messageCheck');
  const navigation = useNavigation();
  const { site, category, brandName, redirectSite, checkableDomain: domain } = link;
  return (
    <>
      <Row
        icon="globe-outline"
        tone={CATEGORY_TONES[category]}
        title={site}
        subtitle={
          redirectSite
            ? t('links.redirectTo', { site: redirectSite })
            : t(`links.categories.${category}`, { brandName: brandName ?? '' })
        }
      />
      {domain !== null && (
        <View style={styles.action}>
          <Button
            variant="tinted"
            isCompact
            label={t('links.check')}
            aria-label={t('links.checkLabel', { domain })}
            trailingIcon="chevron-forward"
            onPress={() => navigation.navigate('DomainCheck', { domain })}
          />
        </View>
      )}
    </>
  );
}

/** Names the site behind each link as inert text. Nothing here opens a checked link. */
export function LinkList({ links }: { links: LinkDestination[] }) {
  const { t } = useTranslation('messageCheck');
  const hiddenCount = links.length - MAX_SHOWN_LINK_COUNT;
  if (links.length === 0) {
    return null;
  }
  return (
    <Section title={t('links.title', { count: links.length })}>
      <RowGroup>
        {links.slice(0, MAX_SHOWN_LINK_COUNT).map((link) => (
          <LinkRow key={link.site} link={link} />
        ))}
        {hiddenCount > 0 && <Row title={t('links.more', { count: hiddenCount })} />}
      </RowGroup>
      {links.some(({ checkableDomain }) => checkableDomain !== null) && (
        <Text variant="secondary">{t('links.checkNote')}</Text>
      )}
    </Section>
  );
}

const styles = StyleSheet.create({
  action: { paddingHorizontal: spacing.md, paddingBottom: spacing.md },
});
