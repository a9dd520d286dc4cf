// Each entry is a mode of the local portal and the failure kind that the app must report for it.

/** Faults that fail any request. */
export const REQUEST_FAULTS = [
  ['timeout', 'slow'],
  ['dropped', 'network'],
  ['http500', 'server'],
  ['http403', 'keyRefused'],
  ['http429', 'quota'],
  ['errorUnder200', 'server'],
  ['xmlError', 'quota'],
  ['plainText', 'server'],
  ['captivePortal', 'unreadable'],
  ['cutOffJson', 'unreadable'],
  ['allRowsBad', 'unreadable'],
];

/** Faults that fail a paginated list. A single-record response has no second page. */
export const LIST_FAULTS = [
  ...REQUEST_FAULTS,
  ['failOnPage2', 'server'],
  ['totalNeverReached', 'incomplete'],
];
