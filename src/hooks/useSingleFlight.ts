import { useRef } from 'react';

/** Wraps `task` so that a call made while it is running returns the running call's promise. */
export function useSingleFlight<Args extends unknown[], Result>(
  task: (...args: Args) => Promise<Result>,
): (...args: Args) => Promise<Result> {
  const runningCallRef = useRef<Promise<Result> | null>(null);

  return (...args) => {
    if (runningCallRef.current) return runningCallRef.current;

    const call = task(...args).finally(() => {
      runningCallRef.current = null;
    });
    runningCallRef.current = call;
    return call;
  };
}
