import { QueryClientProvider } from '@tanstack/react-query';
import { useEffect, useState, type ReactNode } from 'react';
import { Gradient } from '../components/Gradient';
import { SessionContext } from '../features/session/hooks';
import { useServices } from '../platform/ServicesContext';
import { RecoveryScreen } from '../screens/home/RecoveryScreen';
import { DatabaseContext } from '../storage/hooks';
import { openRuntime, type Runtime } from './openRuntime';

/** Renders `children` once the phone's storage has been read. */
export function RuntimeProvider({ children }: { children: ReactNode }) {
  const services = useServices();
  const [runtime, setRuntime] = useState<Runtime | 'opening' | 'failed'>('opening');

  useEffect(() => {
    if (runtime === 'opening') {
      openRuntime(services).then(setRuntime, () => setRuntime('failed'));
    }
  }, [runtime, services]);

  if (runtime === 'opening') {
    return <Gradient testID="launch-screen" style={{ flex: 1 }} />;
  }
  if (runtime === 'failed') {
    return <RecoveryScreen cause="storage" onRetry={() => setRuntime('opening')} />;
  }
  return (
    <DatabaseContext value={runtime.database}>
      <SessionContext value={runtime.session}>
        <QueryClientProvider client={runtime.queryClient}>{children}</QueryClientProvider>
      </SessionContext>
    </DatabaseContext>
  );
}
