import { Duration, type DurationLike } from 'luxon';

export function addDuration(time: Date, duration: DurationLike): Date {
  return new Date(
    time.getTime() + Duration.fromDurationLike(duration).toMillis(),
  );
}
