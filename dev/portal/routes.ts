import type { DataSet } from '../data/dataSet';
import { barrierFreeOperation } from './services/barrierFree';
import { busanOperation } from './services/busan';
import { nutritionOperation } from './services/nutrition';
import { storesOperation } from './services/stores';
import { tourOperations } from './services/tour';
import type { Operation } from './types';

/** Indexes the rows once, and gives each operation under its real path. */
export function createRoutes(data: Partial<DataSet>): Map<string, Operation> {
  const operations = [
    nutritionOperation(data.dishes ?? []),
    storesOperation(data.stores ?? []),
    ...tourOperations(data.tour ?? []),
    barrierFreeOperation(data.barrierFree ?? []),
    busanOperation(data.busanFood ?? []),
  ];
  return new Map(operations.map((each) => [`${each.service.basePath}/${each.name}`, each]));
}
