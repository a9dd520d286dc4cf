import type { Row } from '../../data/dataSet';
import { groupBy, withFields } from '../rows';
import type { Operation } from '../types';
import { BARRIER_FREE_FIELDS } from './tourFields';
import { tourCheck, tourService } from './tourService';

export function barrierFreeOperation(barrierFree: readonly Row[]): Operation {
  const byId = groupBy(barrierFree, (row) => row.contentid);
  return {
    service: tourService('barrierFree', '/B551011/KorWithService2'),
    name: 'detailWithTour2',
    isList: false,
    check: tourCheck(['contentId']),
    select: ({ contentId = '' }) => byId.get(contentId) ?? [],
    present: (row) => withFields(row, BARRIER_FREE_FIELDS),
  };
}
