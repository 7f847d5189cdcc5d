import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { useDialog } from '../../../components/DialogProvider';
import { useToast } from '../../../components/ToastProvider';
import { BLANKS } from '../../../content/scamHelp/letters/facts';
import { LETTER_TITLES } from '../../../content/scamHelp/letters/kinds';
import { letterCollection } from '../../../features/scamHelp/collections';
import { buildLetterHtml, getLetterBody, listBlanks } from '../../../features/scamHelp/letters';
import type { Letter } from '../../../features/scamHelp/records';
import { useRequestReminderPermission } from '../../../features/scamHelp/useDeadlineReminders';
import { toCalendarDate } from '../../../format/calendarDate';
import { useServices } from '../../../platform/ServicesContext';
import { useDatabase } from '../../../storage/hooks';
import { useShowError } from '../../shared/errorViews';

type ExportFormat = 'pdf' | 'text' | 'clipboard';

/** Exports `letter`, after asking about any blanks. The first export starts its deadlines. */
export function useLetterExport(letter: Letter) {
  const { t } = useTranslation('scamHelp', { keyPrefix: 'letters' });
  const navigation = useNavigation();
  const database = useDatabase();
  const { clipboard, clock, documents } = useServices();
  const dialog = useDialog();
  const toast = useToast();
  const requestPermission = useRequestReminderPermission();
  const body = getLetterBody(letter);

  async function deliverLetter(format: ExportFormat): Promise<void> {
    const title = LETTER_TITLES[letter.kind];
    switch (format) {
      case 'pdf':
        return documents.sharePdf({
          fileName: t('fileName', { title, date: letter.datedOn }),
          html: buildLetterHtml(title, body),
        });
      case 'text':
        return documents.shareText(body);
      case 'clipboard':
        await clipboard.setText(body);
        return toast.show(t('copied'));
    }
  }

  const exporting = useMutation({
    async mutationFn(format: ExportFormat) {
      await deliverLetter(format);
      if (letter.firstExportedOn === null) {
        await database.put(letterCollection, {
          ...letter,
          firstExportedOn: toCalendarDate(clock.getNow()),
        });
      }
    },
    onError: useShowError(),
  });

  function showConfirmation(): void {
    requestPermission();
    if (letter.sentOn === null) {
      navigation.navigate('ScamLetterSent', { caseId: letter.caseId, kind: letter.kind });
    }
  }

  async function exportLetter(format: ExportFormat): Promise<void> {
    const blanks = listBlanks(body).map((blankId) => BLANKS[blankId]);
    const isConfirmed =
      blanks.length === 0 ||
      (await dialog.confirm({
        title: t('blanksTitle', { count: blanks.length }),
        message: t('blanksConfirmMessage', { blanks: blanks.join(', ') }),
        confirmLabel: t('blanksConfirm'),
      }));
    if (isConfirmed) {
      exporting.mutate(format, { onSuccess: showConfirmation });
    }
  }

  return { exportLetter, isExporting: exporting.isPending };
}
