import { SERVICE_KINDS, type ServiceKind } from '../../content/tools/estate';
import type { EstateEntry, TrustedContact } from './collections';

export interface EntryGroup {
  kind: ServiceKind;
  entries: EstateEntry[];
}

/** Returns the non-empty groups in the order of SERVICE_KINDS, each sorted by service name. */
export function groupEntriesByKind(entries: readonly EstateEntry[]): EntryGroup[] {
  const sortedEntries = [...entries].sort((a, b) => a.service.localeCompare(b.service));
  return SERVICE_KINDS.map((kind) => ({
    kind,
    entries: sortedEntries.filter((entry) => entry.kind === kind),
  })).filter((group) => group.entries.length > 0);
}

export function getContactEntries(
  entries: readonly EstateEntry[],
  contactId: string,
): EstateEntry[] {
  return entries.filter((entry) => entry.contactIds.includes(contactId));
}

export function sortContacts(contacts: readonly TrustedContact[]): TrustedContact[] {
  return [...contacts].sort((a, b) => a.name.localeCompare(b.name));
}

export function toggleContactId(contactIds: readonly string[], contactId: string): string[] {
  return contactIds.includes(contactId)
    ? contactIds.filter((id) => id !== contactId)
    : [...contactIds, contactId];
}
