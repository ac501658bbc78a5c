import type { DurationLike } from 'luxon';
import { addDuration } from '../../apps/server/src/time/addDuration';

/** A running clock that a test can set. */
export function createFakeClock() {
  let offsetMs = 0;
  const getCurrentTime = () => new Date(Date.now() + offsetMs);

  function setTime(time: Date | string): void {
    offsetMs = new Date(time).getTime() - Date.now();
  }

  return {
    getCurrentTime,
    setTime,
    advanceTime: (duration: DurationLike) =>
      setTime(addDuration(getCurrentTime(), duration)),
    resetTime() {
      offsetMs = 0;
    },
  };
}
