export type BreachesRoutes = {
  Alerts: undefined;
  Alert: { alertId: string };
};
