/** Sums of thirds can land a hair under an exact half or threshold. */
const FLOAT_SLACK = 1e-9;

export function roundHalfUp(value: number): number {
  return Math.floor(value + 0.5 + FLOAT_SLACK);
}

export function isAtLeast(value: number, threshold: number): boolean {
  return value + FLOAT_SLACK >= threshold;
}

/** NaN for an empty list. */
export function median(values: readonly number[]): number {
  const sorted = Float64Array.from(values).sort();
  const middle = (sorted.length - 1) / 2;
  return ((sorted[Math.floor(middle)] ?? NaN) + (sorted[Math.ceil(middle)] ?? NaN)) / 2;
}
