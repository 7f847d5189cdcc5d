import type { Area } from '../areas';
import type { SourceId } from '../sources';

export type PhonePlatform = 'ios' | 'android';

export type AppDestination = 'breachCheck' | 'passwordGenerator' | 'vault' | 'messageCheck';

export type GuideLink =
  | { kind: 'web'; label: string; url: string }
  | { kind: 'phone'; label: string; phoneNumber: string }
  | { kind: 'app'; label: string; destination: AppDestination };

export interface MenuPath {
  /** The menu items to tap, in order. */
  items: string[];
  /** Names the service, where a step lists several. */
  label?: string;
  /** Limits the path to one platform. */
  platform?: PhonePlatform;
}

export interface GuideStep {
  title: string;
  text: string;
  /** Limits the step to one platform. */
  platform?: PhonePlatform;
  menuPaths?: MenuPath[];
  links?: GuideLink[];
}

export interface Guide {
  area: Area;
  /** Also the title of the action that opens the guide. */
  title: string;
  /** A few words for the action's row. */
  benefit: string;
  introduction: string;
  durationMinutes: number;
  /** A risk to read before the first step. */
  warning?: string;
  steps: GuideStep[];
  sourceIds: SourceId[];
}
