import type { Schemas } from './types';

/** The server answered with problem details. */
export class ApiError extends Error {
  constructor(readonly problem: Schemas['Problem']) {
    super(`server answered ${problem.status} with code ${problem.code}`);
  }
}

/** No reply came from our server: the phone is offline, the request timed out or a proxy answered. */
export class ConnectionError extends Error {}

/** Returns the problem code of `error`, or undefined if the server did not answer with one. */
export function getProblemCode(error: unknown): Schemas['ProblemCode'] | undefined {
  return error instanceof ApiError ? error.problem.code : undefined;
}
