import type { Row } from '../data/dataSet';
import { drawLandscape } from './landscape';
import { textReply } from './replies';
import type { Reply } from './types';

export const PHOTO_PATH = '/photos/';

const PHOTO_FIELDS = ['firstimage', 'firstimage2', 'MAIN_IMG_NORMAL', 'MAIN_IMG_THUMB'];

/** Points a row's photos at the portal, so that the app contacts no other host. */
export function withLocalPhotos(row: Row, origin: string): Row {
  const address = `${origin}${PHOTO_PATH}${encodeURIComponent(String(row.contentid ?? row.UC_SEQ))}.svg`;
  const filled = PHOTO_FIELDS.filter((field) => row[field]);
  return { ...row, ...Object.fromEntries(filled.map((field) => [field, address])) };
}

export function photoReply(path: string): Reply {
  return textReply(200, drawLandscape(path), 'image/svg+xml');
}
