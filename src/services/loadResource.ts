import type { Cache, Fetched, Resource } from './cache/types';

interface LoadOptions<T> {
  signal?: AbortSignal;
  /** Given a saved value that is due for a refresh, to show meanwhile and to keep on a failure. */
  onStale?: (saved: Fetched<T>) => void;
}

export async function loadResource<T>(
  cache: Cache,
  resource: Resource<T>,
  { signal, onStale }: LoadOptions<T> = {},
): Promise<Fetched<T>> {
  const saved = await cache.read(resource);
  if (saved && !cache.isStale(saved.fetchedAt, resource.maxAgeMs)) return saved;
  if (saved) onStale?.(saved);

  const fetched = { value: await resource.fetch(signal), fetchedAt: Date.now() };
  await cache.write(resource, fetched);
  return fetched;
}
