export type PlanRoutes = {
  Plan: undefined;
};
