import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Illustration } from '../../components/Illustration';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';

const BENEFITS = [
  { key: 'watch', icon: 'eye-outline' },
  { key: 'score', icon: 'pulse-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

/** The Household screen of someone who shares no plan. */
export function HouseholdIntro() {
  const { t } = useTranslation('household');
  const navigation = useNavigation();
  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button label={t('intro.seePlans')} onPress={() => navigation.navigate('Plan')} />
          <Button
            label={t('intro.join')}
            variant="tinted"
            onPress={() => navigation.navigate('JoinHousehold')}
          />
        </>
      }
    >
      <Illustration icon="people-outline" />
      <Text role="heading" variant="headline" align="center">
        {t('intro.heading')}
      </Text>
      <Text color="textSecondary" align="center">
        {t('intro.message')}
      </Text>
      <RowGroup>
        {BENEFITS.map(({ key, icon }) => (
          <Row
            key={key}
            icon={icon}
            title={t(`intro.${key}.title`)}
            subtitle={t(`intro.${key}.detail`)}
          />
        ))}
      </RowGroup>
    </Screen>
  );
}
