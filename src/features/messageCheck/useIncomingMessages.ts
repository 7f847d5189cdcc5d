import { useNavigation } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useDeepLinks } from '../../platform/useDeepLinks';
import { useOnForeground } from '../../platform/useOnForeground';
import { parseCheckLink } from './parseCheckLink';

/** Opens the check for text that another app shares or sends in a deep link. Mount it once. */
export function useIncomingMessages(): void {
  const navigation = useNavigation();
  const { sharedText } = useServices();

  function openCheck(text: string | null) {
    if (text === null) {
      return;
    }
    if (text.trim() === '') {
      navigation.navigate(
        'Tabs',
        { screen: 'Check', params: { segment: 'message' } },
        { pop: true },
      );
    } else {
      navigation.navigate('SharedMessage', { text });
    }
  }

  // A share launches the app, brings it to the foreground or, on iOS, opens a deep link.
  const openSharedText = () => openCheck(sharedText.take());
  const openSharedTextAtLaunch = useEffectEvent(openSharedText);
  useEffect(() => openSharedTextAtLaunch(), []);
  useOnForeground(openSharedText);
  useDeepLinks((url) => openCheck(parseCheckLink(url) ?? sharedText.take()));
}
