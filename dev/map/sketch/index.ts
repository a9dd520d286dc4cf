import { OTHER_CITIES } from './cities';
import type { Feature } from './features';
import { SEOUL } from './seoul';

/** A rough drawing made for this project: good for finding one's way, and not surveyed. */
export const SKETCH: Feature[] = [...SEOUL, ...OTHER_CITIES];
