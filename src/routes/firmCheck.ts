import type { Schemas } from '../api/types';

type FirmCheckRequest = Schemas['FirmCheckRequest'];

export type FirmCheckRoutes = {
  FirmSearch: { query: string };
  FirmContact: {
    firm: Pick<FirmCheckRequest, 'name' | 'referenceNumber' | 'companyNumber'>;
    /** The search that led here. */
    query?: string;
  };
  /** Without `result`, the check runs at once. */
  FirmResult: {
    request: FirmCheckRequest | Schemas['DomainCheckRequest'];
    result?: Schemas['FirmCheckResult'];
  };
  /** With `domain`, the check runs at once. Without it, the screen asks for one. */
  DomainCheck: { domain: string } | undefined;
  FirmWarnings: undefined;
};
