import type { Area, SocialApp } from '../../content/checkup/areas';
import type { GuideId } from '../../content/checkup/guides/guides';
import type { PhonePlatform } from '../../content/checkup/guides/types';
import type { Choice, PromptId, QuestionId } from '../../content/checkup/questions';

export type Level = 'unknown' | 'poor' | 'fair' | 'good' | 'strong';

export interface Answer {
  choice: Choice;
  answeredAt: string;
}

/** What one profile has told the check-up. Timestamps are ISO 8601. */
export interface Responses {
  answers: Partial<Record<QuestionId, Answer>>;
  socialApps: { apps: SocialApp[]; answeredAt: string } | null;
  /** When each guide's action was marked done. */
  completions: Partial<Record<GuideId, string>>;
}

export type PromptStatus = 'unanswered' | 'stale' | 'current';

export interface BreachAlert {
  id: string;
  breachTitle: string;
  /** The breach's most important advice, such as "Change your Shopwell password". */
  actionTitle: string;
  /** Set only if the profile has several addresses, which one breach may include more than once. */
  emailAddress?: string;
  dataClasses: string[];
  /** When the breach was added to the catalogue, as ISO 8601. */
  addedAt: string;
  isHandled: boolean;
}

export interface DeviceFacts {
  platform: PhonePlatform;
  /** Null if the phone did not report it. */
  hasScreenLock: boolean | null;
  /** Null if the phone did not report it. */
  osMajorVersion: number | null;
}

export interface CheckupInput {
  responses: Responses;
  /** Most urgent first. */
  alerts: BreachAlert[];
  hasCheckedEmail: boolean;
  /** Null for every profile except the phone owner's. */
  device: DeviceFacts | null;
}

/** A fact that the app found without asking. */
export type Signal =
  | 'noEmailChecked'
  | 'unhandledBreach'
  | 'recentBreach'
  | 'noRecentBreach'
  | 'passwordLeaked'
  | 'passwordLeakedWithoutTwoStep'
  | 'phoneNumberLeaked'
  | 'socialProfileLeaked'
  | 'screenLockOn'
  | 'screenLockOff'
  | 'osSupported'
  | 'osUnsupported';

export interface AreaResult {
  area: Area;
  level: Level;
  /** Whether a signal or the answers decided `level`. */
  source: 'auto' | 'self';
  signals: Signal[];
  /** The prompts without a current answer, in the order in which they are asked. */
  pendingPromptIds: PromptId[];
  /** The pending prompts whose answer has expired. */
  stalePromptIds: PromptId[];
}

export type AreaResults = Record<Area, AreaResult>;

export interface AlertAction {
  kind: 'alert';
  id: string;
  area: 'breaches';
  alert: BreachAlert;
}

export interface GuideAction {
  kind: 'guide';
  id: GuideId;
  area: Area;
  /** An automatic action ends when its signal does, and cannot be marked done. */
  isAutomatic: boolean;
}

export type Action = AlertAction | GuideAction;
