import { zodResolver } from '@hookform/resolvers/zod';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard, type ScrollView } from 'react-native';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { Screen } from '../../components/Screen';
import { SegmentedControl } from '../../components/SegmentedControl';
import { messageFormSchema } from '../../features/messageCheck/messageForm';
import { useMessageCheck } from '../../features/messageCheck/useMessageCheck';
import type { TabScreenProps } from '../../routes/navigators';
import { EmailBreachPanel } from '../breaches/EmailBreachPanel';
import { FirmCheckPanel } from '../firmCheck/FirmCheckPanel';
import { MessageForm } from './MessageForm';
import { NewMessageResult } from './MessageResult';

const SEGMENTS = ['message', 'firm', 'breach'] as const;

export function CheckScreen({ navigation, route }: TabScreenProps<'Check'>) {
  const { t } = useTranslation('messageCheck');
  const segment = route.params?.segment ?? 'message';
  const scrollRef = useRef<ScrollView>(null);
  // Not a draft form: the whole text of a checked message is never stored.
  const form = useForm({ defaultValues: { text: '' }, resolver: zodResolver(messageFormSchema) });
  const [checkedText, setCheckedText] = useState<string | null>(null);
  const result = useMessageCheck(checkedText);

  function showResult(text: string | null) {
    Keyboard.dismiss();
    setCheckedText(text);
    scrollRef.current?.scrollTo({ y: 0, animated: false });
  }

  function startNewCheck() {
    form.reset();
    showResult(null);
  }

  const isMessageSegment = segment === 'message';
  const submit = () => void form.handleSubmit(({ text }) => showResult(text))();

  return (
    <Screen
      title={t('title')}
      scrollRef={scrollRef}
      action={
        <IconButton
          icon="time-outline"
          label={t('history.title')}
          onPress={() => navigation.navigate('CheckHistory')}
        />
      }
    >
      <SegmentedControl
        label={t('segments.label')}
        options={SEGMENTS.map((value) => ({ value, label: t(`segments.${value}`) }))}
        value={segment}
        onChange={(value) => navigation.setParams({ segment: value })}
      />
      {isMessageSegment && !result && <MessageForm form={form} onSubmit={submit} />}
      {isMessageSegment && result && (
        <>
          <NewMessageResult result={result} />
          <Button label={t('result.checkAnother')} onPress={startNewCheck} />
          <Button variant="text" label={t('result.editText')} onPress={() => showResult(null)} />
        </>
      )}
      {segment === 'firm' && <FirmCheckPanel />}
      {segment === 'breach' && <EmailBreachPanel />}
    </Screen>
  );
}
