import { LIMITS } from '@/domain/limits';

/** One character past the limit is kept, by which the domain sees that the menu is too long. */
export function toMenuText(...fields: (string | null)[]): string {
  return fields
    .filter(Boolean)
    .join('\n')
    .slice(0, LIMITS.menuTextLength + 1);
}
