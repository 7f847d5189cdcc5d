export type AccountRoutes = {
  SignIn: undefined;
  SignInCode: { email: string };
};
