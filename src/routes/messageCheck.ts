export type MessageCheckRoutes = {
  CheckHistory: undefined;
};
