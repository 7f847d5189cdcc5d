export type MessageCheckRoutes = {
  CheckHistory: undefined;
  PastCheck: { checkId: string };
  /** Checks `text`, which arrived by a share or a deep link. */
  SharedMessage: { text: string };
};
