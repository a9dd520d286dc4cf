import type { Band } from '@/domain/scoring/constants';

/** `fill` is for shapes. `ink` keeps 4.5:1 on `tint`, on cards and on the ground. */
export interface Tone {
  fill: string;
  tint: string;
  ink: string;
}

export type ToneName = Band | 'neutral' | 'accent';

export interface Palette extends Record<ToneName, Tone> {
  isDark: boolean;
  ground: string;
  card: string;
  border: string;
  text: string;
  secondary: string;
  /** Text on `accent.ink` or on the gradient. */
  onAccent: string;
  gradient: readonly [string, string];
}

export const lightPalette: Palette = {
  isDark: false,
  ground: '#f9fafb',
  card: '#ffffff',
  border: '#e5e7eb',
  text: '#1f2937',
  secondary: '#6b7280',
  onAccent: '#ffffff',
  gradient: ['#0f766e', '#134e4a'],
  accent: { fill: '#0d9488', tint: '#ccfbf1', ink: '#0f766e' },
  safe: { fill: '#22c55e', tint: '#dcfce7', ink: '#166534' },
  moderate: { fill: '#fbbf24', tint: '#fef3c7', ink: '#92400e' },
  caution: { fill: '#ef4444', tint: '#fee2e2', ink: '#b91c1c' },
  neutral: { fill: '#9ca3af', tint: '#f3f4f6', ink: '#4b5563' },
};

export const darkPalette: Palette = {
  isDark: true,
  ground: '#111827',
  card: '#1f2937',
  border: '#374151',
  text: '#f9fafb',
  secondary: '#d1d5db',
  onAccent: '#042f2e',
  gradient: ['#5eead4', '#2dd4bf'],
  accent: { fill: '#5eead4', tint: '#134e4a', ink: '#5eead4' },
  safe: { fill: '#4ade80', tint: '#14432a', ink: '#86efac' },
  moderate: { fill: '#fcd34d', tint: '#4a3512', ink: '#fde68a' },
  caution: { fill: '#f87171', tint: '#541f24', ink: '#fca5a5' },
  neutral: { fill: '#9ca3af', tint: '#374151', ink: '#e5e7eb' },
};
