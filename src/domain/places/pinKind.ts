import type { Band } from '@/domain/scoring/constants';

/** `waiting` is a menu or table that has not loaded yet, which is not the same as unscored. */
export type PinKind = Band | `hint-${Band}` | 'unscored' | 'waiting';
