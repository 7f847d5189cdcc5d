import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useId } from 'react';
import { useServices } from '../../platform/ServicesContext';

/** Blocks screenshots, screen sharing and Android's recent-apps preview while the route has focus. */
export function usePreventScreenCapture(): void {
  const { screenCapture } = useServices();
  const key = useId();
  useFocusEffect(
    useCallback(() => {
      // A phone that cannot block screen capture must still show the screen.
      screenCapture.prevent(key).catch(() => undefined);
      return () => void screenCapture.allow(key).catch(() => undefined);
    }, [screenCapture, key]),
  );
}
