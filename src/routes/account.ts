export type AccountRoutes = {
 Welcome: undefined;
 SignIn: undefined;
 SignInCode: { email: string };
};
