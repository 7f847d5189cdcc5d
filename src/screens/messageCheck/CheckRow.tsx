import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { Text } from '../../components/Text';
import type { CheckRecord } from '../../features/messageCheck/history/checkRecords';
import { formatShortDate, toCalendarDate } from '../../format/calendarDate';
import { getVerdictTitle, VERDICT_TONES } from './verdictAppearance';

const KIND_ICONS: Record<CheckRecord['kind'], IconName> = {
  message: 'chatbubble-outline',
  firm: 'business-outline',
  domain: 'globe-outline',
};

export function CheckRow({ record }: { record: CheckRecord }) {
  const { t } = useTranslation('messageCheck');
  const navigation = useNavigation();
  const { id, kind, verdict, input, createdAt } = record;
  const date = formatShortDate(toCalendarDate(new Date(createdAt)));
  return (
    <Row
      icon={KIND_ICONS[kind]}
      tone={VERDICT_TONES[verdict]}
      title={getVerdictTitle(kind, verdict)}
      arrow="chevron"
      onPress={() => navigation.navigate('PastCheck', { checkId: id })}
    >
      <Text variant="secondary" color="text" numberOfLines={2}>
        {input.replace(/(?:\s|-{3,})+/g, ' ').trim()}
      </Text>
      <Text variant="secondary">{`${t(`history.kinds.${kind}`)} · ${date}`}</Text>
    </Row>
  );
}
