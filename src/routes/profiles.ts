export type ProfilesRoutes = {
  Profiles: undefined;
  Profile: { profileId: string };
  /** Adds a profile, or edits `profileId`. With `isAddingEmail`, AddEmail follows it. */
  ProfileForm: { profileId?: string; isAddingEmail?: boolean } | undefined;
  AddEmail: { profileId: string };
};
