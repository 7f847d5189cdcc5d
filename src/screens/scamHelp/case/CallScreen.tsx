import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FormDateField, FormTimeField } from '../../../components/DateField';
import { FormTextField } from '../../../components/FormFields';
import { splitCallTime, toCallTime } from '../../../features/scamHelp/callTime';
import { callCollection } from '../../../features/scamHelp/collections';
import { createCallFormSchema } from '../../../features/scamHelp/forms';
import { buildDraftId } from '../../../features/scamHelp/writes';
import { toCalendarDate } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useNow } from '../../../platform/useNow';
import { useDatabase, useRecord } from '../../../storage/hooks';
import { createRecordId } from '../../../storage/recordId';
import { useDraftForm } from '../../../storage/useDraftForm';
import { DeleteButton } from '../shared/DeleteButton';
import { DraftFormScreen } from '../../shared/DraftFormScreen';
import type { CaseScreenProps } from '../shared/withCaseFile';

export function CallScreen({ route }: CaseScreenProps<'ScamCall'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'calls' });
  const { caseId, callId } = route.params;
  const database = useDatabase();
  const { clock } = useServices();
  const now = useNow();
  const call = useRecord(callCollection, callId);
  const [id] = useState(() => callId ?? createRecordId());
  const draft = useDraftForm({
    draftId: buildDraftId(caseId, `call:${callId ?? 'new'}`),
    resolver: zodResolver(createCallFormSchema(clock)),
    defaultValues: {
      contactName: call?.contactName ?? '',
      ...splitCallTime(call?.calledAt ?? toCallTime(now)),
      summary: call?.summary ?? '',
      reference: call?.reference ?? '',
    },
  });
  const { control } = draft.form;

  return (
    <DraftFormScreen
      title={t(callId ? 'editTitle' : 'add')}
      draft={draft}
      saveLabel={t('save')}
      onSave={(values) => database.put(callCollection, { id, caseId, ...values })}
    >
      <FormTextField
        control={control}
        name="contactName"
        label={t('contactName')}
        hint={t('contactNameHint')}
      />
      <FormTextField control={control} name="summary" label={t('summary')} multiline />
      <FormTextField
        control={control}
        name="reference"
        label={t('referenceLabel')}
        autoCapitalize="characters"
        autoCorrect={false}
      />
      <FormDateField
        control={control}
        name="date"
        label={t('date')}
        maximumDate={toCalendarDate(now)}
      />
      <FormTimeField control={control} name="time" label={t('time')} />
      {call && (
        <DeleteButton
          label={t('delete')}
          message={t('deleteMessage', { contactName: call.contactName })}
          onDelete={() => database.delete(callCollection, id).then(draft.deleteDraft)}
        />
      )}
    </DraftFormScreen>
  );
}
