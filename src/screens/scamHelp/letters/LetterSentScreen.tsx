import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { FormDateField } from '../../../components/DateField';
import { Screen } from '../../../components/Screen';
import { OMBUDSMAN_CONTACT_IDS, OMBUDSMAN_EMAIL } from '../../../content/scamHelp/contacts';
import { letterCollection } from '../../../features/scamHelp/collections';
import { createSentFormSchema } from '../../../features/scamHelp/forms';
import { listContacts } from '../../../features/scamHelp/guide';
import { useToday } from '../../../features/scamHelp/hooks';
import { useLetter } from '../../../features/scamHelp/useLetter';
import type { CalendarDate } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';
import { ExportCaseButton } from '../case/ExportCaseButton';
import { ContactRows } from '../shared/ContactRows';
import { DeadlinesSection } from '../shared/DeadlinesSection';
import type { CaseScreenProps } from '../shared/withCaseFile';

export function LetterSentScreen({ navigation, route, file }: CaseScreenProps<'ScamLetterSent'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'letters.confirmation' });
  const { caseId, kind } = route.params;
  const { personName, scamCase } = file;
  const database = useDatabase();
  const { clock } = useServices();
  const today = useToday();
  const showError = useShowError();
  const { letter } = useLetter(file, kind);
  const { control, handleSubmit } = useForm({
    defaultValues: { sentOn: letter.sentOn ?? letter.firstExportedOn ?? today },
    resolver: zodResolver(createSentFormSchema(clock, scamCase)),
  });

  const instructions =
    kind === 'ombudsman' ? t('ombudsman', { email: OMBUDSMAN_EMAIL }) : t('bank');

  function saveSentDate(sentOn: CalendarDate | null): Promise<void> {
    return database
      .put(letterCollection, { ...letter, sentOn })
      .then(() => navigation.popTo('ScamCase', { caseId }), showError);
  }

  return (
    <Screen
      title={t('title')}
      footer={
        <>
          <Button
            label={t('confirm')}
            onPress={handleSubmit(({ sentOn }) => saveSentDate(sentOn))}
          />
          <Button label={t('notYet')} variant="text" onPress={() => saveSentDate(null)} />
        </>
      }
    >
      <Banner
        tone="success"
        title={t(letter.sentOn ? 'sentTitle' : 'readyTitle')}
        message={letter.sentOn ? t('sentMessage') : instructions}
      />
      {personName && !letter.sentOn ? (
        <Banner icon="create-outline" message={t('authority', { personName })} />
      ) : null}
      <FormDateField control={control} name="sentOn" label={t('sentOn')} maximumDate={today} />
      {kind === 'ombudsman' && (
        <>
          <ExportCaseButton file={file} />
          <ContactRows contacts={listContacts(OMBUDSMAN_CONTACT_IDS, null)} />
        </>
      )}
      <DeadlinesSection file={file} />
    </Screen>
  );
}
