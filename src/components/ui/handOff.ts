import type { TFunction } from 'i18next';

import { showToast } from './Toasts';

/** Passes a job to another app, and says so if there is none to take it. */
export async function handOff(t: TFunction, open: () => Promise<unknown>): Promise<void> {
  try {
    await open();
  } catch {
    showToast(t('common.cannotOpen'));
  }
}
