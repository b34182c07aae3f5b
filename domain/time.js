export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

// The UAE has no daylight saving, and Hermes has no reliable time zones.
export const GULF_OFFSET = 4 * HOUR;

export const startOfGulfDay = (time) =>
  Math.floor((time + GULF_OFFSET) / DAY) * DAY - GULF_OFFSET;

export const toIso = (time) =>
  time === null ? null : new Date(time).toISOString();
