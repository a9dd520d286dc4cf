import { useCallback, useLayoutEffect, useRef } from 'react';

/** One function for a component's whole life, so that a new handler does not redraw every pin. */
export function useSteadyHandler<T>(handler?: (value: T) => void): (value: T) => void {
  const latest = useRef(handler);
  useLayoutEffect(() => {
    latest.current = handler;
  });
  return useCallback((value: T) => latest.current?.(value), []);
}
