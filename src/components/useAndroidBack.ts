import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While the component is mounted, Android's back button calls `onBack` and does not navigate. */
export function useAndroidBack(onBack: () => void): void {
  const onBackPress = useEffectEvent(onBack);
  // The latest listener runs first, so subscribing again would overtake an open dialog or sheet.
  useEffect(() => {
    if (Platform.OS !== 'android') {
      return undefined;
    }
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBackPress();
      return true;
    });
    return () => subscription.remove();
  }, []);
}
