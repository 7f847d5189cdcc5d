import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../../platform/ServicesContext';
import { useOnForeground } from '../../platform/useOnForeground';
import type { DeviceFacts } from './types';

/** Reads the phone's facts, and again when the user returns, perhaps from the phone's settings. */
export function useDeviceFacts(): { facts: DeviceFacts; isPending: boolean } {
  const { device, deviceAuthentication } = useServices();
  const { data, isPending, refetch } = useQuery({
    queryKey: ['screenLock'],
    queryFn: () => deviceAuthentication.hasScreenLock(),
    staleTime: Infinity,
  });
  useOnForeground(() => void refetch({ cancelRefetch: false }));

  const facts = useMemo(() => {
    const majorVersion = Number.parseInt(device.osVersion ?? '', 10);
    return {
      platform: device.os,
      hasScreenLock: data ?? null,
      osMajorVersion: Number.isNaN(majorVersion) ? null : majorVersion,
    };
  }, [device, data]);
  return { facts, isPending };
}
