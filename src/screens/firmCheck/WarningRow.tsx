import type { Schemas } from '../../api/types';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import { formatTimestampDate } from '../../format/calendarDate';
import { useLinks } from '../shared/useLinks';

const MAX_WEBSITE_LINE_COUNT = 2;

/** Opens the FCA's page about the warning. The warned websites are inert text. */
export function WarningRow({ warning }: { warning: Schemas['FirmWarning'] }) {
  const { openWebPage } = useLinks();
  const { name, isClone, websites, publishedAt, url } = warning;
  return (
    <Row
      icon={isClone ? 'copy-outline' : 'warning-outline'}
      tone="danger"
      title={name}
      arrow="external"
      onPress={() => openWebPage(url)}
    >
      {websites.length > 0 && (
        <Text variant="secondary" color="text" numberOfLines={MAX_WEBSITE_LINE_COUNT}>
          {websites.join(', ')}
        </Text>
      )}
      {publishedAt ? <Text variant="secondary">{formatTimestampDate(publishedAt)}</Text> : null}
    </Row>
  );
}
