export type HouseholdRoutes = {
  Household: undefined;
  JoinHousehold: { code: string } | undefined;
};
