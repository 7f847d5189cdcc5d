import type { Area } from '../content/checkup/areas';
import type { GuideId } from '../content/checkup/guides/guides';
import type { PromptId } from '../content/checkup/questions';

/** Each `profileId` is a local profile id. Where it is optional, it defaults to the phone owner. */
export type CheckupRoutes = {
  CheckupArea: { profileId: string; area: Area };
  CheckupQuestions: { profileId: string; promptIds: PromptId[]; showsResult: boolean };
  CheckupScore: { profileId: string };
  ActionPlan: { profileId: string };
  ActionGuide: { guideId: GuideId; profileId?: string };
  IdentityKit: { profileId: string } | undefined;
};
