import { useEffect, useState } from 'react';
import { useServices } from './ServicesContext';

export function useIsOffline(): boolean {
  const { network } = useServices();
  const [isOffline, setIsOffline] = useState(false);
  useEffect(() => network.subscribe((isConnected) => setIsOffline(!isConnected)), [network]);
  return isOffline;
}
