import type { PhonePlatform } from './guides/types';

/**
 * The lowest major version from which every later version receives regular security updates.
 * Source: `SOURCES.endOfLife`. iOS 15 and 16 receive only occasional fixes, and iOS 17 none.
 */
export const MINIMUM_SUPPORTED_OS_VERSIONS: Record<PhonePlatform, number> = {
  ios: 18,
  android: 14,
};
