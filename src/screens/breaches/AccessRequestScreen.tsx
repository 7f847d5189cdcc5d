import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { useDialog } from '../../components/DialogProvider';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { Stack } from '../../components/Stack';
import { TextField } from '../../components/TextField';
import { useToast } from '../../components/ToastProvider';
import type { AlertDetail } from '../../features/breaches/alerts';
import { useAlert } from '../../features/breaches/hooks';
import {
  buildAccessRequest,
  responsePackCollection,
  saveLetterText,
} from '../../features/breaches/responsePack';
import { buildPrintDocument, escapeHtml } from '../../format/html';
import { useServices } from '../../platform/ServicesContext';
import { useNow } from '../../platform/useNow';
import type { ScreenProps } from '../../routes/navigators';
import { useDatabase } from '../../storage/hooks';
import { ErrorBanner, useShowError } from '../shared/errorViews';
import { MissingAlertScreen } from './MissingAlertScreen';

export function AccessRequestScreen({ route }: ScreenProps<'AccessRequest'>) {
  const alert = useAlert(route.params.alertId);
  return alert ? <LetterEditor alert={alert} /> : <MissingAlertScreen />;
}

function LetterEditor({ alert }: { alert: AlertDetail }) {
  const { t } = useTranslation('breaches', { keyPrefix: 'letter' });
  const { documents, clipboard } = useServices();
  const database = useDatabase();
  const dialog = useDialog();
  const toast = useToast();
  const showError = useShowError();
  const now = useNow();
  const [editedText, setEditedText] = useState(
    () => database.get(responsePackCollection, alert.id)?.letterText,
  );
  const text = editedText ?? buildAccessRequest(alert, now);
  const isEmpty = text.trim() === '';

  const saving = useMutation({
    mutationFn: (letterText: string | undefined) => saveLetterText(database, alert, letterText),
  });
  const pdfExport = useMutation({
    mutationFn: () =>
      documents.sharePdf({
        fileName: `${t('documentTitle')}.pdf`,
        html: buildPrintDocument(t('documentTitle'), `<p>${escapeHtml(text)}</p>`),
      }),
    onError: showError,
  });

  function changeText(letterText: string | undefined): void {
    setEditedText(letterText);
    saving.mutate(letterText);
  }

  async function resetText(): Promise<void> {
    const isConfirmed = await dialog.confirm({
      title: t('resetTitle'),
      message: t('resetMessage'),
      confirmLabel: t('resetConfirm'),
      isDestructive: true,
    });
    if (isConfirmed) {
      changeText(undefined);
    }
  }

  const footer = (
    <Stack direction="row" gap="sm">
      <Stack fill>
        <Button
          label={t('export')}
          disabled={isEmpty}
          isLoading={pdfExport.isPending}
          onPress={pdfExport.mutate}
        />
      </Stack>
      <IconButton
        icon="share-outline"
        label={t('share')}
        disabled={isEmpty}
        onPress={() => documents.shareText(text).catch(showError)}
      />
      <IconButton
        icon="copy-outline"
        label={t('copy')}
        disabled={isEmpty}
        onPress={() => clipboard.setText(text).then(() => toast.show(t('copied')), showError)}
      />
    </Stack>
  );

  return (
    <Screen title={t('title')} footer={footer}>
      <Banner
        message={t('introduction', { title: alert.breach.title, address: alert.email.address })}
      />
      <ErrorBanner error={saving.error} onRetry={() => saving.mutate(editedText)} />
      <TextField
        label={t('text')}
        hint={t('hint')}
        error={isEmpty ? t('empty') : undefined}
        value={text}
        onChangeText={changeText}
        multiline
        style={styles.letter}
      />
      {editedText !== undefined && <Button label={t('reset')} variant="text" onPress={resetText} />}
    </Screen>
  );
}

const styles = StyleSheet.create({ letter: { minHeight: 420 } });
