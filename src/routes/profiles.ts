export type ProfilesRoutes = {
  Profiles: undefined;
  Profile: { profileId: string };
};
