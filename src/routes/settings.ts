export type SettingsRoutes = {
  Settings: undefined;
  Privacy: undefined;
};
