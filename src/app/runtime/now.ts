import { useEffect, useState } from 'react';
import { useServices } from './context.ts';

/** The server's time, drawn again at the given interval. */
export function useNow(everyMs: number): number {
  const { connection } = useServices();
  const [, setTicks] = useState(0);
  useEffect(() => {
    const timer = setInterval(() => setTicks((ticks) => ticks + 1), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return connection.now();
}
