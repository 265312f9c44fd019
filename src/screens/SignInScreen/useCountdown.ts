import {useEffect, useState} from 'react';

const TICK_INTERVAL_MS = 250;

function countRemainingSeconds(endEpochMs: number): number {
  return Math.max(0, Math.ceil((endEpochMs - Date.now()) / 1000));
}

/** Reads the clock at each tick, because timers pause while the mail app is open. */
export function useCountdown(endEpochMs: number): number {
  const [remainingSeconds, setRemainingSeconds] = useState(() =>
    countRemainingSeconds(endEpochMs),
  );
  useEffect(() => {
    const updateCountdown = (): void =>
      setRemainingSeconds(countRemainingSeconds(endEpochMs));
    updateCountdown();
    const timer = setInterval(updateCountdown, TICK_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [endEpochMs]);
  return remainingSeconds;
}
