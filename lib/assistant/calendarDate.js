import { format } from 'date-fns/format';

/** A `YYYY-MM-DD` as that day on this device, which `new Date` would take as UTC. */
export const toLocalDate = (day) => new Date(`${day}T12:00:00`);

export const toCalendarDay = (date) => format(date, 'yyyy-MM-dd');
