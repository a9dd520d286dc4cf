import { useCallback, useEffect, useState } from 'react';

const TILE_DEADLINE_MS = 10_000;

/** The map reports no failure of its own, so silence past the deadline stands for one. */
export function useTileDeadline(): { areTilesLate: boolean; onTilesLoaded: () => void } {
  const [tiles, setTiles] = useState<'awaited' | 'late' | 'loaded'>('awaited');
  useEffect(() => {
    if (tiles !== 'awaited') return;
    const timer = setTimeout(() => setTiles('late'), TILE_DEADLINE_MS);
    return () => clearTimeout(timer);
  }, [tiles]);
  return {
    areTilesLate: tiles === 'late',
    onTilesLoaded: useCallback(() => setTiles('loaded'), []),
  };
}
