export type CheckupRoutes = {
  ActionGuide: { guideId: string; profileId?: string };
  IdentityKit: undefined;
};
