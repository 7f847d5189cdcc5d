export type PlanRoutes = {
  Plan: undefined;
  ChangePlan: undefined;
};
