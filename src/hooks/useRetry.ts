import { useServices } from './useServices';

/** Asks again for whatever failed on the screen in view. */
export function useRetry(): () => void {
  const { sources, foodTable, queryClient } = useServices();
  return () => {
    sources.forgetRefusals();
    if (foodTable.getState().failure) void foodTable.sync();
    void queryClient.refetchQueries({
      type: 'active',
      predicate: ({ state }) => state.status === 'error',
    });
  };
}
