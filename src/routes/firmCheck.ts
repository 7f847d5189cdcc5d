export type FirmCheckRoutes = {
  DomainCheck: { domain: string } | undefined;
};
