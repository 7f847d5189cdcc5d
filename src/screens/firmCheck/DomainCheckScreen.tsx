import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { FormTextField } from '../../components/FormFields';
import { Row } from '../../components/Row';
import { RowGroup } from '../../components/RowGroup';
import { Screen } from '../../components/Screen';
import { Section } from '../../components/Section';
import { domainFormSchema } from '../../features/firmCheck/forms';
import type { ScreenProps } from '../../routes/navigators';
import { ErrorBanner } from '../shared/errorViews';
import { CheckResultView } from './CheckResultView';
import { WEBSITE_INPUT_PROPS } from './inputProps';
import { useCheckSubmission } from './useCheckSubmission';

export function DomainCheckScreen({ route }: ScreenProps<'DomainCheck'>) {
  return route.params ? (
    <CheckResultView request={{ domain: route.params.domain }} />
  ) : (
    <DomainForm />
  );
}

function DomainForm() {
  const { t } = useTranslation('firmCheck');
  const { control, handleSubmit, setError } = useForm({
    defaultValues: { domain: '' },
    resolver: zodResolver(domainFormSchema),
  });
  const { submitCheck, isPending, error } = useCheckSubmission(({ message }) =>
    setError('domain', { message }, { shouldFocus: true }),
  );
  const submit = handleSubmit(submitCheck);

  return (
    <Screen
      title={t('domain.title')}
      footer={<Button label={t('domain.submit')} onPress={submit} isLoading={isPending} />}
    >
      <FormTextField
        {...WEBSITE_INPUT_PROPS}
        control={control}
        name="domain"
        label={t('domain.label')}
        hint={t('domain.hint')}
        returnKeyType="search"
        onSubmitEditing={() => void submit()}
      />
      <ErrorBanner error={error} onRetry={submit} />
      <Section title={t('domain.sources')}>
        <RowGroup>
          <Row
            icon="megaphone-outline"
            title={t('source.warningList')}
            subtitle={t('domain.warningListDetail')}
          />
          <Row
            icon="calendar-outline"
            title={t('source.domainRegistry')}
            subtitle={t('domain.registryDetail')}
          />
        </RowGroup>
      </Section>
    </Screen>
  );
}
