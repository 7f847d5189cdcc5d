import { zodResolver } from '@hookform/resolvers/zod';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { FormTextField } from '../../../components/FormFields';
import { letterCollection } from '../../../features/scamHelp/collections';
import { letterFormSchema } from '../../../features/scamHelp/forms';
import { getLetterBody } from '../../../features/scamHelp/letters';
import { useLetter } from '../../../features/scamHelp/useLetter';
import { buildDraftId } from '../../../features/scamHelp/writes';
import { useDatabase } from '../../../storage/hooks';
import { useDraftForm } from '../../../storage/useDraftForm';
import { DraftFormScreen } from '../../shared/DraftFormScreen';
import type { CaseScreenProps } from '../shared/withCaseFile';

export function LetterEditScreen({ route, file }: CaseScreenProps<'ScamLetterEdit'>) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'letters' });
  const { caseId, kind } = route.params;
  const database = useDatabase();
  const { letter } = useLetter(file, kind);
  const draft = useDraftForm({
    draftId: buildDraftId(caseId, kind),
    resolver: zodResolver(letterFormSchema),
    defaultValues: { body: getLetterBody(letter) },
  });

  async function saveBody({ body }: { body: string }): Promise<void> {
    if (body !== getLetterBody(letter)) {
      await database.put(letterCollection, { ...letter, editedBody: body });
    }
  }

  return (
    <DraftFormScreen title={t('editTitle')} draft={draft} onSave={saveBody}>
      <FormTextField
        control={draft.form.control}
        name="body"
        label={t('editLabel')}
        hint={t('editHint')}
        multiline
        scrollEnabled={false}
        style={styles.input}
      />
    </DraftFormScreen>
  );
}

const styles = StyleSheet.create({ input: { minHeight: 480 } });
