export const FAILURE_KINDS = [
  /** No connection, or a dropped one. */
  'network',
  /** No answer in time, from us or from the gateway. */
  'slow',
  /** Today's calls are spent. */
  'quota',
  /** Too many calls in one second. */
  'busy',
  'keyRefused',
  /** The service refused the request itself: a bad parameter or a retired path. */
  'rejected',
  'server',
  /** Not the reply that was expected: a Wi-Fi sign-in page, cut-off JSON, only bad rows. */
  'unreadable',
  /** The list ended before its stated count. */
  'incomplete',
  /** Past one of the app's limits. */
  'tooLarge',
] as const;
export type FailureKind = (typeof FAILURE_KINDS)[number];

/** Carries no address or cause, because those hold the service key. */
export class SourceFailure extends Error {
  readonly kind: FailureKind;

  constructor(kind: FailureKind) {
    super(`Source failure: ${kind}`);
    this.name = 'SourceFailure';
    this.kind = kind;
  }
}

export function failureKindOf(error: unknown): FailureKind {
  return error instanceof SourceFailure ? error.kind : 'unreadable';
}
