import type { IconName } from './Icon';

/** One choice of a SegmentedControl, Chips, RadioList or ChoiceField. */
export interface Option<Value extends string> {
  value: Value;
  label: string;
  /** Shown by RadioList and ChoiceField only. */
  description?: string;
  /** Shown by RadioList and ChoiceField only. */
  icon?: IconName;
}

export interface SingleChoiceProps<Value extends string> {
  /** The name of the group of options. */
  label: string;
  options: readonly Option<Value>[];
  value: Value | null | undefined;
  onChange: (value: Value) => void;
}
