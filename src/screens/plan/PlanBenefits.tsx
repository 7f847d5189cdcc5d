import { useTranslation } from 'react-i18next';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';

const BENEFITS = [
  { key: 'watch', icon: 'eye-outline' },
  { key: 'alerts', icon: 'notifications-outline' },
  { key: 'responsePack', icon: 'list-outline' },
  { key: 'identityKit', icon: 'finger-print-outline' },
] as const;

export function PlanBenefits() {
  const { t } = useTranslation('plan');
  return (
    <Section title={t('benefits.title')}>
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`benefits.${key}.title`)}
            subtitle={t(`benefits.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </Section>
  );
}
