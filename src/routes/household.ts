export type HouseholdRoutes = {
  Household: undefined;
  HouseholdMember: { profileId: string };
  HouseholdOwnName: undefined;
  HouseholdInvite: { inviteId: string };
  JoinHousehold: { code: string } | undefined;
};
