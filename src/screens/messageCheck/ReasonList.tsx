import { useTranslation } from 'react-i18next';
import type { IconName } from '../../components/Icon';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import type { Reason } from '../../features/messageCheck/explainSignals';
import type { CheckRecord } from '../../features/messageCheck/history/checkRecords';

const TOPIC_ICONS: Record<Reason['topic'], IconName> = {
  alarm: 'alert-circle-outline',
  device: 'desktop-outline',
  link: 'link-outline',
  money: 'card-outline',
  offer: 'gift-outline',
  parcel: 'cube-outline',
  person: 'person-outline',
  phone: 'call-outline',
  secret: 'key-outline',
  time: 'time-outline',
  wording: 'chatbubble-ellipses-outline',
};

const TONE_ICONS: Record<Reason['tone'], IconName> = {
  danger: 'warning-outline',
  warning: 'alert',
  success: 'checkmark',
  neutral: 'help',
};

export function ReasonList({ reasons }: Pick<CheckRecord, 'reasons'>) {
  const { t } = useTranslation('messageCheck');
  return (
    <Section title={t('result.reasons')}>
      <RowGroup>
        {reasons.map(({ tone, topic, title, detail }, index) => (
          <Row
            key={index}
            icon={topic && tone !== 'success' ? TOPIC_ICONS[topic] : TONE_ICONS[tone]}
            tone={tone}
            title={title}
            subtitle={detail}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
