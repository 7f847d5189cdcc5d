export type WatchRoutes = {
  Watch: undefined;
};
