import type { DeviceStorage } from '@/services/storage';

import { EXPIRED_AT_KEY } from './layout';
import type { Cache } from './types';

interface Expiry extends Pick<Cache, 'isStale' | 'expireAll'> {
  /** Reads when a refresh was last asked for, once. */
  load(): Promise<void>;
}

export function createExpiry(storage: DeviceStorage): Expiry {
  let expiredAt: number | null = null;
  let loading: Promise<void> | null = null;

  async function read(): Promise<void> {
    const text = await storage.getItem(EXPIRED_AT_KEY).catch(() => null);
    expiredAt ??= Number(text) || null;
  }

  return {
    load: () => (loading ??= read()),
    // A clock that was set back must make nothing fresh, or stale, for ever.
    isStale(fetchedAt, maxAgeMs) {
      const now = Date.now();
      if (Math.abs(now - fetchedAt) >= maxAgeMs) return true;
      return expiredAt !== null && fetchedAt <= expiredAt && expiredAt <= now;
    },
    async expireAll() {
      expiredAt = Date.now();
      // If this fails, the refresh still holds until the app stops.
      await storage.setItem(EXPIRED_AT_KEY, String(expiredAt)).catch(() => {});
    },
  };
}
