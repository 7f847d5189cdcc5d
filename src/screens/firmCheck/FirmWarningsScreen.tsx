import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../components/EmptyState';
import { ListScreen } from '../../components/ListScreen';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { FCA_WARNING_LIST_URL } from '../../content/firmCheck/fca';
import { useRecentWarnings } from '../../features/firmCheck/queries';
import { formatTimestamp } from '../../format/calendarDate';
import { ErrorBanner } from '../shared/errorViews';
import { useLinks } from '../shared/useLinks';
import { QueryPlaceholder } from './QueryPlaceholder';
import { WarningRow } from './WarningRow';

export function FirmWarningsScreen() {
  const { t } = useTranslation('firmCheck', { keyPrefix: 'warnings' });
  const { openWebPage } = useLinks();
  const query = useRecentWarnings();

  if (query.data === undefined) {
    return (
      <Screen title={t('title')}>
        <QueryPlaceholder query={query} />
      </Screen>
    );
  }

  const { warnings, checkedAt } = query.data;
  return (
    <ListScreen
      title={t('title')}
      items={warnings}
      getKey={({ url, name, publishedAt }) => [url, name, publishedAt].join(' ')}
      renderRow={(warning) => <WarningRow warning={warning} />}
      onRefresh={query.refetch}
      listHeader={
        <>
          <ErrorBanner error={query.error} onRetry={query.refetch} />
          {checkedAt ? (
            <Stack gap="xs">
              <Text>{t('intro')}</Text>
              <Text variant="secondary">
                {t('updatedAt', { time: formatTimestamp(checkedAt) })}
              </Text>
            </Stack>
          ) : null}
        </>
      }
      emptyState={
        <EmptyState
          icon="megaphone-outline"
          tone="neutral"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      }
      listFooter={
        <TextLink
          label={t('fullList')}
          arrow="external"
          align="center"
          onPress={() => openWebPage(FCA_WARNING_LIST_URL)}
        />
      }
    />
  );
}
