import type { GlossaryTable, WordKind } from '../types';
import { BREADS } from './breads';
import { DRINKS } from './drinks';
import { FILLERS } from './fillers';
import { FLAVOURS } from './flavours';
import { MAINS } from './mains';
import { MEATS } from './meats';
import { METHODS } from './methods';
import { RICE_AND_NOODLES } from './riceAndNoodles';
import { SEAFOOD } from './seafood';
import { SIDES } from './sides';
import { SOUPS } from './soups';
import { STYLES } from './styles';
import { SWEETS } from './sweets';
import { VEGETABLES } from './vegetables';

export const TABLES: [WordKind, GlossaryTable][] = [
  ['dish', RICE_AND_NOODLES],
  ['dish', SOUPS],
  ['dish', MAINS],
  ['dish', SIDES],
  ['dish', BREADS],
  ['treat', DRINKS],
  ['treat', SWEETS],
  ['method', METHODS],
  ['meat', MEATS],
  ['seafood', SEAFOOD],
  ['vegetable', VEGETABLES],
  ['flavour', FLAVOURS],
  ['style', STYLES],
  ['filler', { [FILLERS.join(' ')]: '' }],
];
