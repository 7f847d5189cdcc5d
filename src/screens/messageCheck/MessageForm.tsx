import { useNavigation } from '@react-navigation/native';
import { useWatch, type UseFormReturn } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { FormTextField } from '../../components/FormFields';
import { RowGroup } from '../../components/RowGroup';
import { Section } from '../../components/Section';
import { StepList } from '../../components/StepList';
import { useCheckHistory } from '../../features/messageCheck/history/useCheckHistory';
import type { MessageFormValues } from '../../features/messageCheck/messageForm';
import { useServices } from '../../platform/ServicesContext';
import { CheckRow } from './CheckRow';

const RECENT_CHECK_COUNT = 3;

interface MessageFormProps {
  form: UseFormReturn<MessageFormValues>;
  onSubmit: () => void;
}

export function MessageForm({ form, onSubmit }: MessageFormProps) {
  const { t } = useTranslation('messageCheck');
  const navigation = useNavigation();
  const { clipboard } = useServices();
  const recentChecks = useCheckHistory().slice(0, RECENT_CHECK_COUNT);
  const isEmpty = useWatch({ control: form.control, name: 'text' }) === '';

  async function pasteText() {
    // A refused paste prompt rejects on some phones and gives an empty string on others.
    const text = await clipboard.getText().catch(() => '');
    if (text.trim() === '') {
      form.setError('text', { message: t('form.emptyClipboard') });
    } else {
      form.setValue('text', text, { shouldValidate: true });
    }
  }

  return (
    <>
      <Card>
        <FormTextField
          control={form.control}
          name="text"
          label={t('form.label')}
          placeholder={t('form.placeholder')}
          multiline
          autoCapitalize="none"
          autoComplete="off"
          autoCorrect={false}
          style={styles.input}
        />
        <Button
          variant="tinted"
          isCompact
          icon={isEmpty ? 'clipboard-outline' : 'close'}
          label={t(isEmpty ? 'form.paste' : 'form.clear')}
          onPress={isEmpty ? pasteText : () => form.reset()}
        />
        <Button icon="search" label={t('form.submit')} onPress={onSubmit} />
      </Card>
      <Banner tone="primary" icon="lock-closed-outline" message={t('form.privacy')} />
      {recentChecks.length > 0 ? (
        <Section
          title={t('history.recent')}
          action={{
            label: t('history.seeAll'),
            arrow: 'chevron',
            onPress: () => navigation.navigate('CheckHistory'),
          }}
        >
          <RowGroup>
            {recentChecks.map((record) => (
              <CheckRow key={record.id} record={record} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <Section title={t('tips.title')}>
          <Card>
            <StepList steps={[t('tips.copy'), t('tips.paste'), t('tips.share')]} />
          </Card>
        </Section>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  // A long email scrolls inside the field, which keeps the buttons above the keyboard.
  input: { maxHeight: 160 },
});
