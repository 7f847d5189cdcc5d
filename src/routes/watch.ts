export type WatchRoutes = {
  Watch: undefined;
  WatchConsent: { profileId: string };
};
