import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import type { TextInputProps } from 'react-native';
import { DateField } from '../../../components/DateField';
import { FormTextField, useFieldProps, type FormBinding } from '../../../components/FormFields';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TextLink } from '../../../components/TextLink';
import {
  createDetailsFormSchema,
  getDetailValues,
  listDetailFields,
  type DetailField,
  type DetailValues,
} from '../../../features/scamHelp/detailsForm';
import { useToday } from '../../../features/scamHelp/hooks';
import { buildDraftId, saveDetails } from '../../../features/scamHelp/writes';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { useDraftForm } from '../../../storage/useDraftForm';
import { AMOUNT_INPUT_PROPS } from '../shared/amountInputProps';
import { DraftFormScreen } from '../../shared/DraftFormScreen';
import type { CaseScreenProps } from '../shared/withCaseFile';

const REFERENCE_INPUT = { autoCapitalize: 'characters', autoCorrect: false } as const;

const FIELD_INPUTS: Record<DetailField, 'pastDate' | 'anyDate' | TextInputProps> = {
  notes: { multiline: true },
  vulnerabilityNotes: { multiline: true },
  payee: { autoCapitalize: 'words', autoCorrect: false },
  payeeAccount: REFERENCE_INPUT,
  discoveredOn: 'pastDate',
  itemPricePence: AMOUNT_INPUT_PROPS,
  promisedDeliveryOn: 'anyDate',
  deliveredOn: 'pastDate',
  disputedOn: 'pastDate',
  reportedOn: 'pastDate',
  complainedOn: 'pastDate',
  referredOn: 'pastDate',
  bankReference: REFERENCE_INPUT,
  policeReference: REFERENCE_INPUT,
  writerName: { autoCapitalize: 'words', autoComplete: 'name' },
  writerAddress: { autoCapitalize: 'words', autoComplete: 'street-address', multiline: true },
  writerContact: { autoCapitalize: 'none', autoCorrect: false, inputMode: 'email' },
  accountDetails: { autoCorrect: false },
};

interface OptionalDateFieldProps<Output> extends FormBinding<DetailValues, Output> {
  label: string;
  hint: string;
  maximumDate?: string;
}

function OptionalDateField<Output>({ control, name, ...props }: OptionalDateFieldProps<Output>) {
  const { t } = useTranslation('scamHelp');
  const field = useFieldProps({ control, name });
  return (
    <Stack gap="xs">
      <DateField {...props} {...field} />
      {field.value ? (
        <TextLink label={t('form.clearDate')} onPress={() => field.onChange('')} />
      ) : null}
    </Stack>
  );
}

export function CaseSectionScreen({ route, file }: CaseScreenProps<'ScamCaseSection'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'details' });
  const { section } = route.params;
  const { scamCase } = file;
  const database = useDatabase();
  const { clock } = useServices();
  const today = useToday();
  const fields = listDetailFields(section, scamCase);
  const draft = useDraftForm({
    draftId: buildDraftId(scamCase.id, section),
    resolver: zodResolver(createDetailsFormSchema(clock, scamCase)),
    defaultValues: getDetailValues(fields, scamCase),
  });

  return (
    <DraftFormScreen
      title={t(`sections.${section}`)}
      draft={draft}
      onSave={(details) => saveDetails(database, scamCase, details)}
    >
      <Text color="textSecondary">{t('intro')}</Text>
      {fields.map((name) => {
        const input = FIELD_INPUTS[name];
        const field = {
          control: draft.form.control,
          name,
          label: t(`fields.${name}.label`),
          hint: t(`fields.${name}.hint`),
        };
        return typeof input === 'string' ? (
          <OptionalDateField
            key={name}
            {...field}
            maximumDate={input === 'pastDate' ? today : undefined}
          />
        ) : (
          <FormTextField key={name} {...input} {...field} />
        );
      })}
    </DraftFormScreen>
  );
}
