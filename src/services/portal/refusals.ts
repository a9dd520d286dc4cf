import { SourceFailure, type FailureKind } from '@/services/failure';

interface Refusals {
  /** Remembers the failure if asking again cannot help. */
  note(service: string, kind: FailureKind): void;
  throwIfRefused(service: string): void;
  forget(): void;
}

const DAY_MS = 86_400_000;
const KOREA_OFFSET_MS = 9 * 3_600_000;

function nextKoreanMidnight(): number {
  const now = Date.now();
  return now + DAY_MS - ((now + KOREA_OFFSET_MS) % DAY_MS);
}

/** Each data set has its own approval and its own quota, so each is refused on its own. */
export function createRefusals(): Refusals {
  const refusals = new Map<string, { kind: FailureKind; until: number }>();
  return {
    note(service, kind) {
      if (kind === 'quota') refusals.set(service, { kind, until: nextKoreanMidnight() });
      if (kind === 'keyRefused') refusals.set(service, { kind, until: Infinity });
    },
    throwIfRefused(service) {
      const refusal = refusals.get(service);
      if (refusal && Date.now() < refusal.until) throw new SourceFailure(refusal.kind);
    },
    forget: () => refusals.clear(),
  };
}
