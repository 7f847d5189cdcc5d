import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { Text } from '../../components/Text';
import { searchFormSchema } from '../../features/firmCheck/forms';

/** The Firm segment of the Check tab. */
export function FirmCheckPanel() {
  const { t } = useTranslation('firmCheck', { keyPrefix: 'panel' });
  const navigation = useNavigation();
  const { control, handleSubmit } = useForm({
    defaultValues: { query: '' },
    resolver: zodResolver(searchFormSchema),
  });
  const submit = handleSubmit(({ query }) => {
    Keyboard.dismiss();
    navigation.navigate('FirmSearch', { query });
  });

  return (
    <>
      <Card>
        <FormTextField
          control={control}
          name="query"
          label={t('label')}
          hint={t('hint')}
          autoCapitalize="words"
          autoComplete="off"
          autoCorrect={false}
          returnKeyType="search"
          onSubmitEditing={() => void submit()}
        />
        <Button label={t('submit')} icon="search" onPress={submit} />
        <Text variant="secondary" align="center">
          {t('privacy')}
        </Text>
      </Card>
      <Section title={t('otherChecks')}>
        <RowGroup>
          <Row
            icon="globe-outline"
            title={t('website')}
            subtitle={t('websiteDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('DomainCheck')}
          />
          <Row
            icon="megaphone-outline"
            title={t('warnings')}
            subtitle={t('warningsDetail')}
            arrow="chevron"
            onPress={() => navigation.navigate('FirmWarnings')}
          />
        </RowGroup>
      </Section>
    </>
  );
}
