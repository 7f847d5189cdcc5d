export type BreachesRoutes = {
  BreachCheck: { profileId?: string } | undefined;
  /** Shows an email's stored results, after a new check if `runsCheck` is set. */
  BreachResults: { emailId: string; runsCheck?: boolean };
  /** `serverProfileId` selects that person's alerts. */
  Alerts: { serverProfileId: string } | undefined;
  Alert: { alertId: string };
  AccessRequest: { alertId: string };
};
