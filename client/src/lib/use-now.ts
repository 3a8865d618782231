import { useEffect, useState } from 'react';
import { now } from './clock';

/** The present moment, renewed at an interval. */
export function useNow(everyMs = 30_000): Date {
  const [moment, setMoment] = useState(now);
  useEffect(() => {
    const timer = setInterval(() => setMoment(now()), everyMs);
    return () => clearInterval(timer);
  }, [everyMs]);
  return moment;
}
