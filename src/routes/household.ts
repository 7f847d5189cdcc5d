export type HouseholdRoutes = {
  Household: undefined;
  HouseholdMember: { profileId: string };
  HouseholdInvite: { inviteId: string };
  JoinHousehold: { code: string } | undefined;
};
