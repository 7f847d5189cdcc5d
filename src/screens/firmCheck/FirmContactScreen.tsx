import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Text } from '../../components/Text';
import { contactFormSchema, getInitialContact } from '../../features/firmCheck/forms';
import { formatFirmNumber } from '../../features/firmCheck/wording';
import type { ScreenProps } from '../../routes/navigators';
import { EMAIL_INPUT_PROPS } from '../shared/emailInputProps';
import { ErrorBanner } from '../shared/errorViews';
import { CONTACT_INPUT_PROPS, WEBSITE_INPUT_PROPS } from './inputProps';
import { useCheckSubmission } from './useCheckSubmission';

export function FirmContactScreen({ route }: ScreenProps<'FirmContact'>) {
  const { t } = useTranslation('firmCheck', { keyPrefix: 'contact' });
  const { firm, query } = route.params;
  const { control, handleSubmit, setError, setFocus } = useForm({
    defaultValues: getInitialContact(query),
    resolver: zodResolver(contactFormSchema),
  });
  const { submitCheck, isPending, error } = useCheckSubmission(({ field, message }) =>
    setError(field, { message }, { shouldFocus: true }),
  );
  const submit = handleSubmit((contact) => submitCheck({ ...firm, ...contact }));

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <ErrorBanner error={error} onRetry={submit} />
          <Button label={t('submit')} onPress={submit} isLoading={isPending} />
        </>
      }
    >
      <RowGroup>
        <Row icon="business-outline" title={firm.name} subtitle={formatFirmNumber(firm)} />
      </RowGroup>
      <Text>{t('intro')}</Text>
      <FormTextField
        {...WEBSITE_INPUT_PROPS}
        control={control}
        name="website"
        label={t('website')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('email')}
      />
      <FormTextField
        {...EMAIL_INPUT_PROPS}
        {...CONTACT_INPUT_PROPS}
        control={control}
        name="email"
        label={t('email')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => setFocus('phone')}
      />
      <FormTextField
        {...CONTACT_INPUT_PROPS}
        control={control}
        name="phone"
        label={t('phone')}
        inputMode="tel"
        onSubmitEditing={() => void submit()}
      />
    </Screen>
  );
}
