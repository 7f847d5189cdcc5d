import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';
import { messageFormSchema } from '../../features/messageCheck/messageForm';
import { useMessageCheck } from '../../features/messageCheck/useMessageCheck';
import type { ScreenProps } from '../../routes/navigators';
import { NewMessageResult } from './MessageResult';

/** Opens above whatever the user was doing, so a share never discards typed text. */
export function SharedMessageScreen({ navigation, route }: ScreenProps<'SharedMessage'>) {
  const { t } = useTranslation('messageCheck');
  const input = messageFormSchema.safeParse(route.params);
  const result = useMessageCheck(input.data?.text ?? null);

  const checkAnother = {
    label: t('result.checkAnother'),
    onPress: () => navigation.popTo('Tabs', { screen: 'Check', params: { segment: 'message' } }),
  };

  // The key returns the scroll position to the verdict when a second share arrives.
  return (
    <Screen key={route.params.text} title={t('result.title')}>
      {result ? (
        <>
          <NewMessageResult result={result} />
          <Button {...checkAnother} />
        </>
      ) : (
        <EmptyState
          icon="document-text-outline"
          tone="warning"
          title={t('result.refused')}
          message={input.error?.issues[0]?.message ?? ''}
          action={checkAnother}
        />
      )}
    </Screen>
  );
}
