import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CollapsibleStep } from '../../components/CollapsibleStep';
import { RowGroup } from '../../components/RowGroup';
import { Stack } from '../../components/Stack';
import { TextLink } from '../../components/TextLink';
import { type SourceId, SOURCES } from '../../content/checkup/sources';
import { formatLongDate } from '../../format/calendarDate';
import { useLinks } from '../shared/useLinks';

/** Links to the sources of a guide, under the date on which the oldest was checked. */
export function SourceList({ sourceIds }: { sourceIds: SourceId[] }) {
  const { t } = useTranslation('checkup');
  const { openWebPage } = useLinks();
  const [isExpanded, setIsExpanded] = useState(false);
  const sources = sourceIds.map((sourceId) => SOURCES[sourceId]);
  const [oldestDate] = sources.map((source) => source.checkedOn).sort();
  return (
    <RowGroup>
      <CollapsibleStep
        title={t('guide.sources')}
        subtitle={oldestDate && t('guide.checkedOn', { date: formatLongDate(oldestDate) })}
        isExpanded={isExpanded}
        onExpandedChange={setIsExpanded}
      >
        <Stack gap="none">
          {sources.map(({ title, url }) => (
            <TextLink key={url} label={title} arrow="external" onPress={() => openWebPage(url)} />
          ))}
        </Stack>
      </CollapsibleStep>
    </RowGroup>
  );
}
