/** Why an email is being added, which decides the screen that follows the form. */
export type EmailPurpose = 'check' | 'watch';

export interface NewProfileParams {
  /** If set, AddEmail follows the form. */
  purpose?: EmailPurpose;
  /** Skips the question of whose profile it is. */
  isManaged?: boolean;
}

export type ProfilesRoutes = {
  Profiles: undefined;
  Profile: { profileId: string };
  /** Adds a profile, or edits `profileId`. */
  ProfileForm: (NewProfileParams & { profileId?: string }) | undefined;
  AddEmail: { profileId: string; purpose?: EmailPurpose };
};
