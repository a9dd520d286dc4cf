import type { Place } from './types';

export function fullName({ name, branch }: Place): string {
  return name.endsWith(branch) ? name : `${name} ${branch}`;
}
