import type { DeviceStorage } from '@/services/storage';

export interface Disk {
  storage: DeviceStorage;
  /** Gives up some of the cache. False when none is left. */
  makeRoom(): Promise<boolean>;
}

/** A full disk costs cache, not the user's data. False if the change fails even then. */
export async function changeMakingRoom(disk: Disk, change: () => Promise<void>): Promise<boolean> {
  for (;;) {
    try {
      await change();
      return true;
    } catch {
      if (!(await disk.makeRoom())) return false;
    }
  }
}
