export type Params = Record<string, string | number>;

/** The portal shows each key twice, plain and percent-encoded. A plain key holds no % or space. */
export function plainKey(key: string): string {
  return key.replace(/\s/g, '').replace(/%[0-7][\da-f]/gi, decodeURIComponent);
}

export function toQuery(params: Params): string {
  return Object.entries(params)
    .map(([name, value]) => `${name}=${encodeURIComponent(value)}`)
    .join('&');
}
