import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { FormDateField } from '../../../components/DateField';
import { FormRadioList, FormTextField } from '../../../components/FormFields';
import { REPLY_LABELS } from '../../../content/scamHelp/labels';
import { formatAmountDigits } from '../../../features/scamHelp/amount';
import { createReplyFormSchema, hasRefundField } from '../../../features/scamHelp/forms';
import { useToday } from '../../../features/scamHelp/hooks';
import { REPLY_KINDS } from '../../../features/scamHelp/records';
import { buildDraftId, deleteReply, saveReply } from '../../../features/scamHelp/writes';
import { formatLongDate } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { createRecordId } from '../../../storage/recordId';
import { useDraftForm } from '../../../storage/useDraftForm';
import { AMOUNT_INPUT_PROPS } from '../shared/amountInputProps';
import { DeleteButton } from '../shared/DeleteButton';
import { DraftFormScreen } from '../../shared/DraftFormScreen';
import type { CaseScreenProps } from '../shared/withCaseFile';

export function ReplyScreen({ route, file: { scamCase } }: CaseScreenProps<'ScamReply'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'replies' });
  const { caseId, replyId } = route.params;
  const database = useDatabase();
  const { clock } = useServices();
  const today = useToday();
  const reply = scamCase.replies.find((candidate) => candidate.id === replyId);
  const [id] = useState(() => replyId ?? createRecordId());
  const draft = useDraftForm({
    draftId: buildDraftId(caseId, `reply:${replyId ?? 'new'}`),
    resolver: zodResolver(createReplyFormSchema(clock, scamCase, id)),
    defaultValues: {
      kind: reply?.kind ?? '',
      // No default: assuming today would put the ombudsman's limit later than it really is.
      repliedOn: reply?.repliedOn ?? '',
      refundedPence: reply?.refundedPence ? formatAmountDigits(reply.refundedPence) : '',
      summary: reply?.summary ?? '',
    },
  });
  const { control } = draft.form;
  const kind = useWatch({ control, name: 'kind' });

  return (
    <DraftFormScreen
      title={t('screenTitle')}
      draft={draft}
      saveLabel={t('save')}
      onSave={(values) => saveReply(database, caseId, { id, ...values })}
    >
      <FormRadioList
        control={control}
        name="kind"
        label={t('kind')}
        options={REPLY_KINDS.map((value) => ({
          value,
          label: REPLY_LABELS[value],
          description: t(`kinds.${value}`),
        }))}
      />
      <FormDateField
        control={control}
        name="repliedOn"
        label={t('repliedOn')}
        hint={t('repliedOnHint')}
        maximumDate={today}
      />
      {hasRefundField(kind) && (
        <FormTextField
          {...AMOUNT_INPUT_PROPS}
          control={control}
          name="refundedPence"
          label={t('refund')}
          hint={kind === 'finalResponse' ? t('refundOptionalHint') : undefined}
        />
      )}
      <FormTextField control={control} name="summary" label={t('summary')} multiline />
      {reply && (
        <DeleteButton
          label={t('delete')}
          message={t('deleteMessage', { date: formatLongDate(reply.repliedOn) })}
          onDelete={() => deleteReply(database, caseId, id).then(draft.deleteDraft)}
        />
      )}
    </DraftFormScreen>
  );
}
