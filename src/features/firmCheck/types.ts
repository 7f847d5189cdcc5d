import type { Schemas } from '../../api/types';

export type CheckRequest = Schemas['FirmCheckRequest'] | Schemas['DomainCheckRequest'];
export type CheckResult = Schemas['FirmCheckResult'];
export type Candidate = Schemas['FirmCandidate'];
export type Finding = Schemas['FirmFinding'];
export type SourceResult = Schemas['FirmSourceResult'];

/** The tones that a result uses, in the check history's terms. */
export type ResultTone = 'danger' | 'warning' | 'neutral' | 'success';
