import type { FailureKind } from '@/services/failure';

/** The gateway and the services behind it share one table of codes. */
const CODES: [FailureKind, number[]][] = [
  ['slow', [5]],
  ['rejected', [10, 11, 12]],
  ['keyRefused', [20, 21, 29, 30, 31, 32, 33]],
  ['quota', [22]],
  ['busy', [23]],
];

/** The gateway's plain-text refusals. */
const PHRASES: [FailureKind, RegExp][] = [
  ['keyRefused', /^(unauthorized|forbidden)/i],
  ['quota', /^API token quota exceeded/i],
  ['busy', /^API rate limit exceeded/i],
  ['server', /^unexpected errors/i],
];

const STATUSES: Partial<Record<number, FailureKind>> = {
  401: 'keyRefused',
  403: 'keyRefused',
  408: 'slow',
  429: 'quota',
  504: 'slow',
  511: 'unreadable',
};

const WEB_PAGE = /<(!doctype html|html)/i;

export function kindOfCode(code: number): FailureKind {
  return CODES.find(([, codes]) => codes.includes(code))?.[0] ?? 'server';
}

/** For a reply that is no success, yet names no error code. */
export function kindOfUncoded(status: number, body: string): FailureKind {
  const phrase = PHRASES.find(([, pattern]) => pattern.test(body.trimStart()));
  if (phrase) return phrase[0];
  // A Wi-Fi sign-in page can come with 403, which says nothing about the key.
  if (status < 500 && WEB_PAGE.test(body)) return 'unreadable';
  if (status < 400) return 'unreadable';
  return STATUSES[status] ?? (status < 500 ? 'rejected' : 'server');
}
