import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type * as z from 'zod/mini';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { FormDateField } from '../../../components/DateField';
import { FormRadioList, FormTextField } from '../../../components/FormFields';
import { Text } from '../../../components/Text';
import { METHOD_LABELS } from '../../../content/scamHelp/labels';
import { formatAmountDigits } from '../../../features/scamHelp/amount';
import { hasLoss } from '../../../features/scamHelp/caseFacts';
import { createCaseFormSchema } from '../../../features/scamHelp/forms';
import { inferCaseMethod } from '../../../features/scamHelp/guide';
import { useIncident, useToday } from '../../../features/scamHelp/hooks';
import { CASE_METHODS, PAYMENT_METHODS, type CaseMethod } from '../../../features/scamHelp/records';
import { useRequestReminderPermission } from '../../../features/scamHelp/useDeadlineReminders';
import { addCase, buildDraftId, updateCase } from '../../../features/scamHelp/writes';
import { useServices } from '../../../platform/ServicesContext';
import type { ScreenProps } from '../../../routes/navigators';
import { useDatabase } from '../../../storage/hooks';
import { createRecordId } from '../../../storage/recordId';
import { useDraftForm } from '../../../storage/useDraftForm';
import { AMOUNT_INPUT_PROPS } from '../shared/amountInputProps';
import { DraftFormScreen } from '../../shared/DraftFormScreen';
import type { CaseScreenProps } from '../shared/withCaseFile';

type CaseFormSchema = ReturnType<typeof createCaseFormSchema>;

const EMPTY_PAYMENT = { paidOn: '', amount: '' };

function useCaseForm(caseId: string, defaultValues: z.input<CaseFormSchema>) {
  const { clock } = useServices();
  return useDraftForm({
    draftId: buildDraftId(caseId, 'basics'),
    resolver: zodResolver(createCaseFormSchema(clock)),
    defaultValues,
  });
}

type CaseFormProps = Pick<ReturnType<typeof useCaseForm>, 'form'>;

function PaymentFields({ form: { control } }: CaseFormProps) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'caseForm' });
  const today = useToday();
  const { fields, append, remove } = useFieldArray({ control, name: 'payments' });
  const hasSeveral = fields.length > 1;
  return (
    <>
      {fields.map(({ id }, index) => {
        const number = index + 1;
        return (
          <Card key={id}>
            <FormTextField
              {...AMOUNT_INPUT_PROPS}
              control={control}
              name={`payments.${index}.amount`}
              label={hasSeveral ? t('numberedAmount', { number }) : t('amount')}
            />
            <FormDateField
              control={control}
              name={`payments.${index}.paidOn`}
              label={hasSeveral ? t('numberedPaidOn', { number }) : t('paidOn')}
              maximumDate={today}
            />
            {hasSeveral && (
              <Button
                label={t('removePayment', { number })}
                variant="dangerText"
                onPress={() => remove(index)}
              />
            )}
            {number === fields.length && (
              <Button
                label={t('addPayment')}
                icon="add"
                variant="text"
                onPress={() => append(EMPTY_PAYMENT)}
              />
            )}
          </Card>
        );
      })}
      <FormTextField
        control={control}
        name="bank"
        label={t('bank')}
        hint={t('bankHint')}
        autoCapitalize="words"
      />
    </>
  );
}

function CaseFields({ form, methods }: CaseFormProps & { methods: readonly CaseMethod[] }) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'caseForm' });
  const today = useToday();
  const { control } = form;
  const method = useWatch({ control, name: 'method' });
  return (
    <>
      <FormRadioList
        control={control}
        name="method"
        label={t('method')}
        options={methods.map((value) => ({ value, label: METHOD_LABELS[value] }))}
      />
      {method === 'none' ? (
        <FormDateField
          control={control}
          name="occurredOn"
          label={t('occurredOn')}
          maximumDate={today}
        />
      ) : (
        <PaymentFields form={form} />
      )}
    </>
  );
}

export function NewCaseScreen({ navigation }: ScreenProps<'ScamCaseNew'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'caseForm' });
  const database = useDatabase();
  const { clock } = useServices();
  const incident = useIncident();
  const requestPermission = useRequestReminderPermission();
  const [caseId] = useState(createRecordId);
  const draft = useCaseForm('new', {
    method: inferCaseMethod(incident.situations) ?? '',
    occurredOn: '',
    payments: [EMPTY_PAYMENT],
    bank: '',
  });

  return (
    <DraftFormScreen
      title={t('newTitle')}
      draft={draft}
      saveLabel={t('create')}
      onSave={(basics) => addCase(database, { id: caseId, ...basics }, incident, clock.getNow())}
      onSaved={() => {
        navigation.replace('ScamCase', { caseId });
        if (draft.form.getValues('method') !== 'none') {
          requestPermission();
        }
      }}
    >
      <Text color="textSecondary">{t('intro')}</Text>
      <CaseFields form={draft.form} methods={CASE_METHODS} />
    </DraftFormScreen>
  );
}

export function EditCaseScreen({ file: { scamCase } }: CaseScreenProps<'ScamCaseEdit'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'caseForm' });
  const database = useDatabase();
  const payments = scamCase.payments.map(({ paidOn, amountPence }) => ({
    paidOn,
    amount: formatAmountDigits(amountPence),
  }));
  const draft = useCaseForm(scamCase.id, {
    method: scamCase.method,
    occurredOn: scamCase.occurredOn,
    payments: hasLoss(scamCase) ? payments : [EMPTY_PAYMENT],
    bank: scamCase.bank,
  });

  return (
    <DraftFormScreen
      title={t('editTitle')}
      draft={draft}
      onSave={(basics) => updateCase(database, scamCase.id, basics)}
    >
      {/* A case with a loss is not offered `none`, which would delete its payments. */}
      <CaseFields form={draft.form} methods={hasLoss(scamCase) ? PAYMENT_METHODS : CASE_METHODS} />
    </DraftFormScreen>
  );
}
