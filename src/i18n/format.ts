import { parseISO } from 'date-fns/parseISO';

import type { Nutrient } from '@/domain/food';
import { roundHalfUp } from '@/domain/numbers';

const UNITS: Record<Nutrient | 'carbsG' | 'servingG', { unit: string; decimals: number }> = {
  sodiumMg: { unit: 'mg', decimals: 0 },
  sugarsG: { unit: 'g', decimals: 1 },
  satFatG: { unit: 'g', decimals: 1 },
  cholesterolMg: { unit: 'mg', decimals: 0 },
  energyKcal: { unit: 'kcal', decimals: 0 },
  carbsG: { unit: 'g', decimals: 1 },
  servingG: { unit: 'g', decimals: 0 },
};

// Korean writes numbers as English does.
const numbers = new Intl.NumberFormat('en');

export function formatNumber(value: number, decimals = 0): string {
  return numbers.format(roundHalfUp(value * 10 ** decimals) / 10 ** decimals);
}

export function formatAmount(kind: keyof typeof UNITS, value: number): string {
  return `${formatNumber(value, UNITS[kind].decimals)} ${UNITS[kind].unit}`;
}

export function formatDistance(metres: number): string {
  const rounded = Math.round(metres / 10) * 10;
  return rounded < 1000 ? `${rounded} m` : `${formatNumber(metres / 1000, 1)} km`;
}

export function formatBytes(bytes: number): string {
  return bytes < 1e6 ? `${formatNumber(bytes / 1e3)} kB` : `${formatNumber(bytes / 1e6, 1)} MB`;
}

/** parseISO reads a bare day as local time, where `new Date` would take it for UTC. */
export function formatDay(day: string, language: string): string {
  return parseISO(day).toLocaleDateString(language, { dateStyle: 'medium' });
}

export function formatMoment(time: number, language: string): string {
  return new Date(time).toLocaleString(language, { dateStyle: 'medium', timeStyle: 'short' });
}
