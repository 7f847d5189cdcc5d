export type ScamHelpRoutes = {
  ScamCase: { caseId: string };
};
