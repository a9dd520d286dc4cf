import type { Params, Refusal } from './types';

export function invalidParam(name: string): Refusal {
  return { code: '10', message: `INVALID_REQUEST_PARAMETER_ERROR(${name})` };
}

export function checkRequired(params: Params, names: readonly string[]): Refusal | undefined {
  const missing = names.find((name) => !params[name]);
  if (missing === undefined) return undefined;
  return { code: '11', message: `NO_MANDATORY_REQUEST_PARAMETERS_ERROR1(${missing})` };
}

export function checkKnown(params: Params, names: readonly string[]): Refusal | undefined {
  const unknown = Object.keys(params).find((name) => !names.includes(name));
  return unknown === undefined ? undefined : invalidParam(unknown);
}

export function checkForms(params: Params, forms: Record<string, RegExp>): Refusal | undefined {
  const bad = Object.entries(params).find(
    ([name, value]) => value !== '' && forms[name]?.test(value) === false,
  );
  return bad && invalidParam(bad[0]);
}
