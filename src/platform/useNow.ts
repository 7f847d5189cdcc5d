import { useState } from 'react';
import { useServices } from './ServicesContext';
import { useOnForeground } from './useOnForeground';

/** Returns the time at which the component mounted or the app last came to the foreground. */
export function useNow(): Date {
  const { clock } = useServices();
  const [now, setNow] = useState(() => clock.getNow());
  useOnForeground(() => setNow(clock.getNow()));
  return now;
}
