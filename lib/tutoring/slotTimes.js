import { DAY, HOUR, MINUTE, startOfGulfDay } from '@/domain/time';
import { PLANNED_AHEAD } from '@/domain/tutoring';

const STEP = 30 * MINUTE;
const [EARLIEST, LATEST] = [6 * HOUR, 23 * HOUR];

const range = (first, last, step) =>
  Array.from(
    { length: (last - first) / step + 1 },
    (_, at) => first + at * step
  );

/** The start of each Gulf day on which a tutor can add a slot. */
export function plannableDays(now) {
  const today = startOfGulfDay(now);
  const days = range(today, today + PLANNED_AHEAD - DAY, DAY);
  return days.filter((day) => day + LATEST > now);
}

/** The half hours of a Gulf day that are still ahead. */
export const startTimesOn = (day, now) =>
  range(day + EARLIEST, day + LATEST, STEP).filter((time) => time > now);

/** Slots in order, as one list for each Gulf day. */
export function groupByDay(slots) {
  const days = new Map();
  for (const slot of slots) {
    const day = startOfGulfDay(Date.parse(slot.start));
    days.set(day, [...(days.get(day) ?? []), slot]);
  }
  return [...days.values()];
}
