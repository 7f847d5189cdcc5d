export type SettingsRoutes = {
  Settings: undefined;
  ChangeEmail: undefined;
  ChangeEmailCode: { email: string };
  DeleteAccount: undefined;
  Privacy: undefined;
  About: undefined;
  Licences: undefined;
};
