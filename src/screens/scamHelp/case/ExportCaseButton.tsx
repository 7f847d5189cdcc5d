import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { buildCaseRecordHtml } from '../../../features/scamHelp/caseRecord';
import { useCalls, useToday } from '../../../features/scamHelp/hooks';
import type { CaseFile } from '../../../features/scamHelp/records';
import { useServices } from '../../../platform/ServicesContext';
import { useShowError } from '../../shared/errorViews';

export function ExportCaseButton({ file }: { file: CaseFile }) {
  const { t } = useTranslation('scamHelp');
  const { documents } = useServices();
  const calls = useCalls(file.scamCase.id);
  const today = useToday();
  const exporting = useMutation({
    mutationFn: () =>
      documents.sharePdf({
        fileName: t('case.fileName', { date: today }),
        html: buildCaseRecordHtml(file, calls, today),
      }),
    onError: useShowError(),
  });
  return (
    <Button
      label={t('case.export')}
      variant="tinted"
      icon="share-outline"
      isLoading={exporting.isPending}
      onPress={exporting.mutate}
    />
  );
}
