import { useEffect, useEffectEvent } from 'react';
import { useServices } from './ServicesContext';

/** Calls `listener` with the link that launched the app, and with each later one. */
export function useDeepLinks(listener: (url: string) => void): void {
  const { links } = useServices();
  const notifyListener = useEffectEvent(listener);

  useEffect(() => {
    void links.getInitialUrl().then((url) => {
      if (url !== null) {
        notifyListener(url);
      }
    });
    return links.subscribe((url) => notifyListener(url));
  }, [links]);
}
