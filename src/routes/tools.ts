export type ToolsRoutes = {
  PasswordGenerator: undefined;
  Vault: undefined;
  Estate: undefined;
  /** `contactId` is selected in a new entry. */
  EstateEntryForm: { entryId?: string; contactId?: string } | undefined;
  TrustedContact: { contactId: string };
  TrustedContactForm: { contactId: string } | undefined;
  LegacyGuides: undefined;
  Backup: undefined;
  RecoveryKey: undefined;
  Restore: undefined;
};

/** The stack inside the Vault route. Its screens share one lock. */
export type VaultRoutes = {
  VaultList: undefined;
  VaultItem: { itemId: string };
  VaultItemForm: { itemId: string } | undefined;
};
