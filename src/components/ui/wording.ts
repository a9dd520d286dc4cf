type Part = string | null | undefined | false;

/** Parts of one line of small print. Joined, not interpolated, so that a name stays as written. */
export function dotted(...parts: Part[]): string {
  return parts.filter(Boolean).join(' · ');
}

/** Parts of what a screen reader says. */
export function spoken(...parts: Part[]): string {
  return parts.filter(Boolean).join(', ');
}
