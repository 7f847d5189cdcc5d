import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';

/**
 * Calls `listener` each time that the app returns from the background.
 * A system prompt only makes an iOS app inactive, so it does not count.
 */
export function useOnForeground(listener: () => void): void {
  const { appState } = useServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    let wasInBackground = appState.getStatus() === 'background';
    return appState.subscribe((status) => {
      if (status === 'background') {
        wasInBackground = true;
      } else if (status === 'active' && wasInBackground) {
        wasInBackground = false;
        notifyListener();
      }
    });
  }, [appState]);
}
