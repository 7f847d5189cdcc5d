export type BreachesRoutes = {
  BreachCheck: { profileId?: string } | undefined;
  /** Shows an email's stored results, after a new check if `runsCheck` is set. */
  BreachResults: { emailId: string; runsCheck?: boolean };
  Alerts: undefined;
  Alert: { alertId: string };
  AccessRequest: { alertId: string };
};
