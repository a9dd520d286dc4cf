import { z } from 'zod';

import { OPERATIONS, SERVICES, type Operation } from './types';

const MODES = [
  'normal',
  'slow',
  'empty',
  'timeout',
  'dropped',
  'http500',
  'http504',
  'http403',
  'http429',
  'perSecondLimit',
  'errorUnder200',
  'xmlError',
  'plainText',
  'captivePortal',
  'cutOffJson',
  'oneBadRow',
  'allRowsBad',
  'failOnPage2',
  'totalNeverReached',
  'oversized',
  'originIgnored',
  'originRefused',
] as const;
export type Mode = (typeof MODES)[number];

const SLOW_DELAY_MS = 3000;
const MAX_DELAY_MS = 600_000;

function oneOf<const Names extends readonly string[]>(kind: string, names: Names) {
  return z.enum(names, {
    error: ({ input }) => `Unknown ${kind} "${String(input)}". Use one of: ${names.join(', ')}.`,
  });
}

const ruleSchema = z.strictObject({
  mode: oneOf('mode', MODES),
  service: oneOf('service', SERVICES).optional(),
  operation: oneOf('operation', OPERATIONS).optional(),
  delayMs: z.number().min(0).max(MAX_DELAY_MS).optional(),
  /** The provider's id of the row that `oneBadRow` damages, in place of each list's first. */
  rowId: z.string().optional(),
});
export type Rule = z.infer<typeof ruleSchema>;

/** Tests are not type-checked, and a misspelt mode must not pass for `normal`. */
export function parseRules(input: unknown): Rule[] {
  const result = z.array(ruleSchema).safeParse(input);
  if (!result.success) throw new Error(z.prettifyError(result.error));
  return result.data;
}

/** The first rule that fits wins. */
export function ruleFor(rules: readonly Rule[], { service, name }: Operation): Rule {
  const fits = (rule: Rule): boolean =>
    (rule.service ?? service.name) === service.name && (rule.operation ?? name) === name;
  return rules.find(fits) ?? { mode: 'normal' };
}

export function delayOf({ mode, delayMs }: Rule): number {
  return delayMs ?? (mode === 'slow' ? SLOW_DELAY_MS : 0);
}
