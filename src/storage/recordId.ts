import uuid from 'react-native-uuid';

/** Returns a UUID for a local record. It comes from Math.random, so it is never a secret. */
export function createRecordId(): string {
  return uuid.v4();
}
